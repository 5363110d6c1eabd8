import fc from 'fast-check';
import Papa from 'papaparse';
import {forEachRow} from './csv';

async function rowsOf(text) {
    const rows = [];
    await forEachRow({text, firstLine: 1, delimiter: ';'}, row => rows.push(row));
    return rows;
}

test('cells and line numbers are the same wherever a batch ends', async () => {
    const awkwardText = fc.string({unit: fc.constantFrom('a', ' ', ';', '"', '\n'), maxLength: 30});

    await fc.assert(
        fc.asyncProperty(awkwardText, async middle => {
            const cells = ['1001', `<${middle.repeat(20)}>`, 'Linha São Pedro '.repeat(10).trim()];
            const linesPerRow = cells[1].split('\n').length;
            const table = Array.from({length: 400}, () => cells);

            const rows = await rowsOf(Papa.unparse(table, {delimiter: ';', newline: '\n'}));

            expect(rows).toEqual(
                table.map((_, index) => ({line: 1 + index * linesPerRow, cells, hasBrokenQuote: false})),
            );
        }),
        {seed: 1, numRuns: 40},
    );
});

test('no row of a long file without quotes is lost or cut', async () => {
    const lines = Array.from({length: 30_000}, (_, index) => `${index};x`);

    const rows = await rowsOf(lines.join('\n'));

    expect(rows.map(row => row.cells.join(';'))).toEqual(lines);
});

test('spaces around a quoted cell do not make its quotes part of it', async () => {
    const [row] = await rowsOf('1001; "Kruger; Helena" ; x');

    expect(row.cells).toEqual(['1001', 'Kruger; Helena', 'x']);
});

test('a quote inside an unquoted cell is text', async () => {
    const [row] = await rowsOf('Tubo 3/4";Sítio "Boa Vista"');

    expect(row.cells).toEqual(['Tubo 3/4"', 'Sítio "Boa Vista"']);
});

test('a quote left open in a long file is refused without reading to the end', async () => {
    const text = `1;Ana\n2;"Bruno\n${'3;Carla\n'.repeat(20_000)}`;

    await expect(rowsOf(text)).rejects.toThrow('a quote (") opens a cell and is not closed');
});
