import type {Formats} from '../../../../domain/formats';

const MOST_DECIMALS = 8;
const PRICE_DECIMALS = 2;
const RATE_DECIMALS = 4;

/** How many decimals show the value without rounding it. */
export function decimalsFor(value: number, fewest: number): number {
    const [, fraction = ''] = value.toFixed(MOST_DECIMALS).split('.');
    return Math.max(fewest, fraction.replace(/0+$/, '').length);
}

function reais(formats: Formats, value: number, fewestDecimals: number): string {
    return `R$\u00a0${formats.fixed(value, decimalsFor(value, fewestDecimals))}`;
}

/** `R$ 128.50` or `R$ 2.4375` */
export function priceText(formats: Formats, price: number): string {
    return reais(formats, price, PRICE_DECIMALS);
}

/** `R$ 5.4210` or `R$ 0.000712` */
export function rateText(formats: Formats, rate: number): string {
    return reais(formats, rate, RATE_DECIMALS);
}
