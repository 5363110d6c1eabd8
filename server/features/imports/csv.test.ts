import fc from 'fast-check';
import Papa from 'papaparse';
import {csvBatches} from './csv';

function rowsOf(text) {
    return [...csvBatches({text, firstLine: 1, delimiter: ';'})].flat();
}

test('cells and line numbers are the same wherever a batch ends', () => {
    const awkwardText = fc.string({unit: fc.constantFrom('a', ' ', ';', '"', '\n'), maxLength: 30});

    fc.assert(
        fc.property(awkwardText, middle => {
            const cells = ['1001', `<${middle.repeat(20)}>`, 'Linha São Pedro '.repeat(10).trim()];
            const linesPerRow = cells[1].split('\n').length;
            const table = Array.from({length: 400}, () => cells);

            const rows = rowsOf(Papa.unparse(table, {delimiter: ';', newline: '\n'}));

            expect(rows).toEqual(
                table.map((_, index) => ({line: 1 + index * linesPerRow, cells, hasBrokenQuote: false})),
            );
        }),
        {seed: 1, numRuns: 40},
    );
});

test('spaces around a quoted cell do not make its quotes part of it', () => {
    expect(rowsOf('1001; "Kruger; Helena" ; x')[0].cells).toEqual(['1001', 'Kruger; Helena', 'x']);
});

test('a quote inside an unquoted cell is text', () => {
    expect(rowsOf('Tubo 3/4";Sítio "Boa Vista"')[0].cells).toEqual(['Tubo 3/4"', 'Sítio "Boa Vista"']);
});

test('a quote left open in a long file is refused without reading to the end', () => {
    const text = `1;Ana\n2;"Bruno\n${'3;Carla\n'.repeat(20_000)}`;

    expect(() => rowsOf(text)).toThrow('a quote (") opens a cell and is not closed');
});
