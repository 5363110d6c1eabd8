import type {DateTime} from 'luxon';
import {FORMATS} from '../../../domain/formats';
import {maskIdentifier} from '../../../domain/identifiers';
import type {Language} from '../../../domain/languages';
import {subtotalsOf, type SurplusReport} from '../../../domain/surplus';
import type {Addressee} from './queries';

const ENGLISH = {
    fileName: 'surplus',
    title: 'Surplus report',
    member: 'Member',
    registration: 'Registration',
    individual: 'Individual number (CPF)',
    company: 'Company number (CNPJ)',
    year: 'Financial year',
    share: 'Share of the year’s result',
    activity: 'Activity',
    amount: 'Amount',
    gross: 'Before deductions',
    deductions: 'Deductions',
    total: 'Total',
    issued: 'Issued on',
    page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
};

const PORTUGUESE: typeof ENGLISH = {
    fileName: 'sobras',
    title: 'Demonstrativo de sobras',
    member: 'Cooperado',
    registration: 'Matrícula',
    individual: 'CPF',
    company: 'CNPJ',
    year: 'Exercício',
    share: 'Participação no resultado do exercício',
    activity: 'Atividade',
    amount: 'Valor',
    gross: 'Antes das deduções',
    deductions: 'Deduções',
    total: 'Total',
    issued: 'Emitido em',
    page: (page, pages) => `Página ${page} de ${pages}`,
};

const WORDING: Record<Language, typeof ENGLISH> = {en: ENGLISH, pt: PORTUGUESE};

// Figtree lacks some letters of Guarani, Kaingang and Vietnamese names, but can put most of them together from parts.
const LETTERS_NOT_IN_FONT = /[ĩũơưẠ-ỹ]/gi;
const ACCENTS_NOT_IN_FONT = /\u0309|\u031b|\u0323/g;

export interface Labelled {
    label: string;
    value: string;
}

/** Every word and figure of the PDF. */
export interface PrintedReport {
    language: Language;
    fileName: string;
    cooperativeName: string | undefined;
    title: string;
    member: Labelled;
    facts: Labelled[];
    share: Labelled;
    columns: Labelled;
    lines: Labelled[];
    subtotals: Labelled[];
    total: Labelled;
    /** Says whose page it is, should one come loose. */
    footer: string;
    pageNumber(page: number, pages: number): string;
}

interface Sources {
    report: SurplusReport;
    member: Addressee;
    cooperativeName: string | undefined;
    issuedAt: DateTime;
}

export function printedReport({report, member, cooperativeName, issuedAt}: Sources): PrintedReport {
    const words = WORDING[member.language];
    const {money, dateAndTime} = FORMATS[member.language];
    const title = `${words.title} ${report.year}`;

    return {
        language: member.language,
        fileName: `${words.fileName}-${report.year}.pdf`,
        cooperativeName,
        title,
        member: {label: words.member, value: printable(member.name)},
        facts: [
            {label: words[member.taxIdType], value: maskIdentifier(member.taxIdType, member.taxId)},
            {label: words.registration, value: member.registration},
            {label: words.year, value: String(report.year)},
        ],
        share: {label: words.share, value: money(report.totalCents)},
        columns: {label: words.activity, value: words.amount},
        lines: report.lines.map(({activity, cents}) => ({label: printable(activity), value: money(cents)})),
        subtotals: subtotalsOf(report).map(({kind, cents}) => ({label: words[kind], value: money(cents)})),
        total: {label: words.total, value: money(report.totalCents)},
        footer: `${title} · ${words.registration} ${member.registration} · ${words.issued} ${dateAndTime(issuedAt)}`,
        pageNumber: words.page,
    };
}

/** Line breaks go too, since a quoted cell of a file can hold enough of them to make a row taller than a page. */
function printable(text: string): string {
    return text
        .replace(LETTERS_NOT_IN_FONT, letter => letter.normalize('NFD').replace(ACCENTS_NOT_IN_FONT, ''))
        .replace(/\s+/g, ' ');
}
