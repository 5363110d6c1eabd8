import type {DateTime} from 'luxon';
import type {Language} from './languages';
import type {Measure} from './quantities';

/** How figures and dates read, in the app and in what the server writes. Examples are in English. */
export interface Formats {
    decimalMark: string;
    /** `17,280` or `16.5`: up to three decimals. */
    number(value: number): string;
    /** `5.4210`: exactly that many decimals. */
    fixed(value: number, decimals: number): string;
    /** `R$ 1,140.40` or `−R$ 1,140.40` */
    money(cents: number): string;
    /** `bags` */
    measure(quantity: number, unit: Measure): string;
    /** `32 bags` */
    quantity(quantity: number, unit: Measure): string;
    /** `08:00` */
    time(moment: DateTime): string;
    /** `Tue` */
    weekday(moment: DateTime): string;
    /** `Jan` */
    month(moment: DateTime): string;
    /** `January 2027` */
    monthAndYear(moment: DateTime): string;
    /** `12 Jan` */
    dayAndMonth(moment: DateTime): string;
    /** `12 Jan 2027` */
    date(moment: DateTime): string;
    /** `12 Jan 2027, 08:00` */
    dateAndTime(moment: DateTime): string;
    /** `Tue 12 Jan` */
    day(moment: DateTime): string;
    /** `Tue 12 Jan, 08:00` */
    dayAndTime(moment: DateTime): string;
}

const LOCALES: Record<Language, string> = {en: 'en-US', pt: 'pt-BR'};

type MeasureNames = Record<Measure, [one: string, many: string]>;

const MEASURE_NAMES: Record<Language, MeasureNames> = {
    en: {
        bag: ['bag', 'bags'],
        bigBag: ['big bag', 'big bags'],
        piece: ['piece', 'pieces'],
        kg: ['kg', 'kg'],
        t: ['t', 't'],
        l: ['L', 'L'],
    },
    pt: {
        bag: ['saca', 'sacas'],
        bigBag: ['big bag', 'big bags'],
        piece: ['unidade', 'unidades'],
        kg: ['kg', 'kg'],
        t: ['t', 't'],
        l: ['L', 'L'],
    },
};

const NO_BREAK_SPACE = '\u00a0';

function formatsFor(language: Language): Formats {
    const locale = LOCALES[language];
    const upToThreeDecimals = new Intl.NumberFormat(locale, {maximumFractionDigits: 3});
    const twoDecimals = new Intl.NumberFormat(locale, {minimumFractionDigits: 2, maximumFractionDigits: 2});

    function name(moment: DateTime, part: Intl.DateTimeFormatOptions): string {
        // Portuguese abbreviations end in a full stop, which would read as the end of a sentence.
        return moment.toLocaleString(part, {locale}).replace('.', '');
    }

    const formats: Formats = {
        decimalMark: language === 'pt' ? ',' : '.',
        number: value => upToThreeDecimals.format(value),
        fixed: (value, decimals) =>
            value.toLocaleString(locale, {minimumFractionDigits: decimals, maximumFractionDigits: decimals}),
        money: cents => `${cents < 0 ? '−' : ''}R$${NO_BREAK_SPACE}${twoDecimals.format(Math.abs(cents) / 100)}`,
        measure: (quantity, unit) => MEASURE_NAMES[language][unit][quantity === 1 ? 0 : 1],
        quantity: (quantity, unit) => `${formats.number(quantity)} ${formats.measure(quantity, unit)}`,
        time: moment => moment.toFormat('HH:mm', {locale}),
        weekday: moment => name(moment, {weekday: 'short'}),
        month: moment => name(moment, {month: 'short'}),
        monthAndYear: moment => capitalized(name(moment, {month: 'long', year: 'numeric'})),
        dayAndMonth: moment => `${moment.day} ${formats.month(moment)}`,
        date: moment => `${formats.dayAndMonth(moment)} ${moment.year}`,
        dateAndTime: moment => `${formats.date(moment)}, ${formats.time(moment)}`,
        day: moment => `${formats.weekday(moment)} ${formats.dayAndMonth(moment)}`,
        dayAndTime: moment => `${formats.day(moment)}, ${formats.time(moment)}`,
    };
    return formats;
}

/** For a weekday or month that starts a line, since Portuguese writes them in lower case. */
export function capitalized(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export const FORMATS: Record<Language, Formats> = {en: formatsFor('en'), pt: formatsFor('pt')};
