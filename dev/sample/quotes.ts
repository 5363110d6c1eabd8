import type {Cooperative} from './cooperative';
import {on, type Timeline} from './timeline';

/** One a workday, ending today. */
const RATES = {
    USD: [
        5.268, 5.2815, 5.2904, 5.2571, 5.2866, 5.3172, 5.3009, 5.3388, 5.3725, 5.3561, 5.3442, 5.3218, 5.3694, 5.4063,
        5.3851, 5.4127, 5.4392, 5.4236, 5.4175, 5.3988, 5.3902, 5.4048, 5.421,
    ],
    EUR: [
        6.214, 6.2288, 6.2051, 6.1874, 6.1932, 6.2216, 6.2405, 6.2319, 6.2642, 6.2517, 6.2203, 6.1986, 6.2071, 6.1794,
        6.1655, 6.1828, 6.1913, 6.1702, 6.1548, 6.1611, 6.1836, 6.1759, 6.1624,
    ],
};

export function quotes({importRows, language}: Cooperative, {at, now, workday}: Timeline): void {
    const fresh = now.minus({minutes: 11}).toISO();
    const delayed = on(workday(-3), '17:00').toISO();
    const unit = {en: '60 kg bag', pt: 'saca de 60 kg'}[language];
    const rows = [
        {symbol: 'SOY', name: {en: 'Soybean', pt: 'Soja'}, price: 128.5, change_pct: 0.8, as_of: fresh},
        {symbol: 'CORN', name: {en: 'Corn', pt: 'Milho'}, price: 61.2, change_pct: -0.4, as_of: fresh},
        {symbol: 'WHEAT', name: {en: 'Wheat', pt: 'Trigo'}, price: 72, change_pct: 0.2, as_of: fresh},
        {symbol: 'BARLEY', name: {en: 'Barley', pt: 'Cevada'}, price: 84, change_pct: -0.1, as_of: delayed},
    ].map(quote => ({...quote, name: quote.name[language], unit}));

    at(now, () => importRows('quotes', rows));
}

export function exchangeRates({importRows}: Cooperative, {at, now, workday}: Timeline): void {
    const rows = Object.entries(RATES).flatMap(([currency, rates]) =>
        rates.map((rate, index) => ({currency, date: workday(index + 1 - rates.length), rate})),
    );

    at(now, () => importRows('exchange-rates', rows));
}
