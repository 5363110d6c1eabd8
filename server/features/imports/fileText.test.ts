import {newCooperative} from '../../../test/server/cooperative';

const NAME = 'João D’Ávila – Espólio';
const FILE = `registration;tax_id_type;tax_id;name\n1001;individual;52998224725;${NAME}\n`;
const IN_WINDOWS_1252 = Buffer.from(FILE.replace('’', '\x92').replace('–', '\x96'), 'latin1');
const IN_UTF_16 = Buffer.from(`\ufeff${FILE}`, 'utf16le');

function send(cooperative, body, contentType = 'text/csv') {
    return cooperative.office.post('/admin/imports/members').set('Content-Type', contentType).send(body);
}

test.each([
    ['a byte-order mark', `\ufeff${FILE}`, 'text/csv'],
    ['a byte-order mark before a later row', FILE.replace('1001', '\ufeff"1001"'), 'text/csv'],
    ['CRLF', FILE.replaceAll('\n', '\r\n'), 'text/csv'],
    ['CR alone', FILE.replaceAll('\n', '\r'), 'text/csv'],
    ['mixed line endings', FILE.replace('\n', '\r\n'), 'text/csv'],
    ["curl's default Content-Type", FILE, 'application/x-www-form-urlencoded'],
    ['windows-1252 named', IN_WINDOWS_1252, 'text/csv; charset=windows-1252'],
    ['UTF-16 named', IN_UTF_16, 'text/csv; charset="UTF-16"'],
])('a file with %s reads like a clean one', async (_, body, contentType) => {
    const cooperative = newCooperative();

    await send(cooperative, body, contentType);

    expect(cooperative.db.prepare('SELECT name FROM members').pluck().all()).toEqual([NAME]);
});

test.each([
    ['windows-1252 that is not named', IN_WINDOWS_1252, 'charset=windows-1252'],
    ['a file cut in the middle of a letter', Buffer.from(`${FILE}ã`).subarray(0, -1), 'is not in utf-8'],
    ['UTF-16 that is not named', IN_UTF_16, 'is in UTF-16'],
    ['UTF-16 without its mark', Buffer.from('registration', 'utf16le'), 'is in UTF-16'],
    ['an .xlsx file', Buffer.from('504b030414000600', 'hex'), 'spreadsheet'],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'spreadsheet'],
    ['an empty body', '', 'The file is empty.'],
    ['a file of blank lines', '\ufeff\r\n \r\n', 'The file is empty.'],
])('%s is refused with its cause', async (_, body, cause) => {
    const reply = await send(newCooperative(), body);

    expect(reply.status).toBe(422);
    expect(reply.body.problems).toEqual([{line: 1, column: null, message: expect.stringContaining(cause)}]);
});

test('an unknown charset is a bad request', async () => {
    const reply = await send(newCooperative(), FILE, 'text/csv; charset=ansi');

    expect(reply.body).toMatchObject({error: 'badRequest', message: expect.stringContaining('unknown charset')});
});

test('a body past 64 MB is too large', async () => {
    const reply = await send(newCooperative(), Buffer.alloc(64 * 1024 * 1024 + 1, 'x'));

    expect(reply.status).toBe(413);
});

test('millions of empty lines are too large', async () => {
    const reply = await send(newCooperative(), FILE + ';;;\r\n'.repeat(2_000_000));

    expect(reply.body).toMatchObject({error: 'tooLarge', message: expect.stringContaining('empty ones included')});
});
