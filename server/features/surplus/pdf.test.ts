import PDFDocument from 'pdfkit';
import {newCooperative} from '../../../test/server/cooperative';
import {importSurplus} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';

afterEach(() => jest.restoreAllMocks());

/** The file holds glyph numbers and not letters, so `pages` notes each page's texts as they are drawn. */
async function exportPdf({amounts = {Soybean: '1.200,50'}, member: details = {}, environment = {}} = {}) {
    const textsByPage = new Map();
    const drawText = PDFDocument.prototype.text;
    jest.spyOn(PDFDocument.prototype, 'text').mockImplementation(function (text, ...placement) {
        drawText.call(this, text, ...placement);
        textsByPage.set(this.page, [...(textsByPage.get(this.page) ?? []), text.replace('\u00a0', ' ')]);
        return this;
    });

    const cooperative = newCooperative({environment});
    const member = addMember(cooperative, details);
    await importSurplus(cooperative, member, 2026, amounts).expect(200);
    const reply = await member.get('/surplus/2026.pdf').expect(200);
    const pages = [...textsByPage.values()];
    return {reply, pages, text: pages.flat().join(' | ')};
}

function manyActivities(count) {
    return Object.fromEntries(Array.from({length: count}, (_, index) => [`Lot ${index + 1}`, '10']));
}

test('the report downloads as a PDF named after its year', async () => {
    const {reply} = await exportPdf();

    expect(reply.type).toBe('application/pdf');
    expect(reply.headers['content-disposition']).toContain('surplus-2026.pdf');
});

test('its only font is Figtree, embedded', async () => {
    const {reply} = await exportPdf();

    const file = reply.body.toString('latin1');
    expect(file).toContain('/FontFile2');
    expect(file).not.toMatch(/\/BaseFont \/(?!\w+\+Figtree)/);
});

test('it names the member and their identifiers', async () => {
    const {text} = await exportPdf({member: {name: 'João Wiśniewski', registration: '10482', taxId: '12341048226'}});

    expect(text).toContain('João Wiśniewski | Individual number (CPF) | 123.410.482-26 | Registration | 10482');
});

test('a letter that the font lacks is put together from its parts', async () => {
    const {text} = await exportPdf({member: {name: 'Kãgtẽ'}});

    expect(text).toContain('Kãgte\u0303');
});

test('it opens with the name of the cooperative, if that is set', async () => {
    const {pages} = await exportPdf({environment: {COOPERATIVE_NAME: 'Cooperativa Serra Alta'}});

    expect(pages[0][0]).toBe('Cooperativa Serra Alta');
});

test('it is in the language of the member’s last sign-in', async () => {
    const {text} = await exportPdf({member: {language: 'pt'}});

    expect(text).toContain('Atividade | Valor | Soybean | R$ 1.200,50');
});

test('deductions are added up apart, before the total', async () => {
    const {text} = await exportPdf({amounts: {Soybean: '1200', Capital: '-150', Fund: '-50'}});

    expect(text).toContain('Before deductions | R$ 1,200.00 | Deductions | −R$ 200.00 | Total | R$ 1,000.00');
});

test('each page of a long report has the column heads and its number', async () => {
    const {pages} = await exportPdf({amounts: manyActivities(50)});

    expect(pages).toEqual([1, 2, 3].map(page => expect.arrayContaining(['Activity', `Page ${page} of 3`])));
});

test.each([12, 13, 14, 15, 16, 17])('after %i activities, the total shares a page with the last line', async count => {
    const {pages} = await exportPdf({amounts: {...manyActivities(count), Capital: '-5'}});

    expect(pages.at(-1)).toEqual(expect.arrayContaining(['Capital', 'Total']));
});

test('line breaks in an activity print as spaces', async () => {
    const {text} = await exportPdf({amounts: {'Soybean\n\n\ndeliveries': '10'}});

    expect(text).toContain('Soybean deliveries');
});
