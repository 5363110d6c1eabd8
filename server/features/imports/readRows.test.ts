import {z} from 'zod';
import {newCooperative} from '../../../test/server/cooperative';
import {cellSchemas} from './cells';
import {readRows} from './readRows';

const cell = cellSchemas(newCooperative());
const productRow = z.object({productCode: cell.code, price: cell.cents(), note: cell.optional(cell.text())});

async function rowsOf(text) {
    const rows = await readRows(text, productRow, ['productCode']);
    return rows.map(({row}) => row);
}

function problemsOf(text) {
    return rowsOf(text).then(
        () => [],
        refusal => refusal.details.problems,
    );
}

function fileOf(rowCount, price) {
    return ['product_code;price', ...Array.from({length: rowCount}, (_, index) => `P${index};${price}`)].join('\n');
}

test.each([
    ['semicolons', 'product_code;price\nSOJA;31,5'],
    ['commas', 'product_code,price\nSOJA,"31,5"'],
    ['tabs', 'product_code\tprice\nSOJA\t31,5'],
    ['every cell in quotes', '"product_code";"price"\n"SOJA";"31,5"'],
    ['a header in another case, with spaces', 'Product Code;PRICE\nSOJA;31,5'],
    ['columns in another order', 'price;product_code\n31,5;SOJA'],
    ['extra columns', 'branch;product_code;;price;seller\n7;SOJA;x;31,5;Ana'],
    ['title lines', 'sep=;\n"Tulha" report, January\nPrice;in reais\n\nproduct_code;price\nSOJA;31,5'],
    ['empty rows', 'product_code;price\n\n;\nSOJA;31,5\n ; \n'],
    ['spaces around values', ' product_code ; price \n SOJA\u00a0;  31,5 '],
    ['delimiters at the end of each row', 'product_code;price;\nSOJA;31,5;;;'],
])('a file with %s reads like a clean one', async (_, text) => {
    expect(await rowsOf(text)).toEqual([{productCode: 'SOJA', price: 3150}]);
});

test('a header alone is a file of no rows', async () => {
    expect(await rowsOf('product_code;price')).toEqual([]);
});

test('cells missing at the end of a row are empty', async () => {
    expect(await rowsOf('product_code;price;note\nSOJA;1')).toEqual([{productCode: 'SOJA', price: 100, note: null}]);
});

test('a column that is left out is absent from the row', async () => {
    const [row] = await rowsOf('product_code;price\nSOJA;1');

    expect(row).not.toHaveProperty('note');
});

test('each bad cell is a problem with its line, column and cause', async () => {
    expect(await problemsOf('product_code;price\n;abc')).toEqual([
        {line: 2, column: 'product_code', message: 'The cell is empty.'},
        {line: 2, column: 'price', message: '"abc" is not a number.'},
    ]);
});

test('line numbers count title lines, empty rows and line breaks in quotes', async () => {
    const text = 'Prices\n\nproduct_code;price;note\nSOJA;1;"two\nlines"\n\nMILHO;abc;';

    expect(await problemsOf(text)).toMatchObject([{line: 7}]);
});

test('the same key twice is a problem that names both lines', async () => {
    expect(await problemsOf('product_code;price\nSOJA;1\nMILHO;2\nSOJA;3')).toEqual([
        {line: 4, column: 'product_code', message: 'Line 2 has the same product_code.'},
    ]);
});

test('more filled cells than the header has is a problem', async () => {
    expect(await problemsOf('product_code,price,\nSOJA,31,5')).toEqual([
        {line: 2, column: null, message: expect.stringContaining('more cells than the header')},
    ]);
});

test('a quote that is not closed is a problem on the line that opens it', async () => {
    expect(await problemsOf('product_code;price;note\nSOJA;1;"early\nMILHO;2;late')).toEqual([
        {line: 2, column: null, message: expect.stringContaining('is not closed')},
    ]);
});

test('a missing column is named at the line of the header', async () => {
    expect(await problemsOf('Prices\nproduct_code;cost\nSOJA;1')).toEqual([
        {line: 2, column: 'price', message: 'This column is missing from the header.'},
    ]);
});

test('a column that comes twice is named', async () => {
    expect(await problemsOf('product_code;price;Price\nSOJA;1;2')).toEqual([
        {line: 1, column: 'price', message: 'The header has this column more than once.'},
    ]);
});

test('a file without a header is told which columns to name', async () => {
    expect(await problemsOf('SOJA;1')).toMatchObject([{message: expect.stringContaining('product_code, price, note')}]);
});

test('only the first 100 problems come back', async () => {
    const problems = await problemsOf(fileOf(5000, 'abc'));

    expect(problems.map(problem => problem.line)).toEqual(Array.from({length: 100}, (_, index) => index + 2));
});

test('more than a million rows are refused before any is read', async () => {
    const text = `product_code;price\n${'x\n'.repeat(1_000_001)}`;

    await expect(rowsOf(text)).rejects.toMatchObject({code: 'tooLarge'});
});

test('empty rows do not count towards the million', async () => {
    const text = `product_code;price\n${'x\n;\n'.repeat(1_000_000)}`;

    expect(await problemsOf(text)).toHaveLength(100);
});

test('other work gets its turn while a long file is read', async () => {
    const order = [];

    const reading = rowsOf(fileOf(10_000, '1')).then(() => order.push('file'));
    setImmediate(() => order.push('other work'));
    await reading;

    expect(order).toEqual(['other work', 'file']);
});
