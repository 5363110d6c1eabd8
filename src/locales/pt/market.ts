import {RATE_HISTORY_DAYS} from '../../../domain/exchangeRates';
import type * as en from '../en';

export const market: typeof en.market = {
    title: 'Mercado',
    hint: 'Cotações, câmbio e notícias',
    keywords: 'cotação cotações preço da saca soja milho trigo dólar euro câmbio notícias grãos à venda vender',
};

export const quotes: typeof en.quotes = {
    title: 'Cotações',
    delayed: 'defasada',
    none: {title: 'Nenhuma cotação ainda', hint: 'Os preços aparecem aqui quando a cooperativa os publica.'},
};

const CURRENCY_NAMES: Record<string, string> = {
    USD: 'Dólar',
    EUR: 'Euro',
    CNY: 'Yuan chinês',
    ARS: 'Peso argentino',
    PYG: 'Guarani',
};

export const exchangeRates: typeof en.exchangeRates = {
    title: 'Câmbio',
    period: `Últimos ${RATE_HISTORY_DAYS} dias`,
    currencyName: code => CURRENCY_NAMES[code] ?? code,
    chart: (lowest, highest) => `Gráfico do câmbio. Mínima de ${lowest}, máxima de ${highest}.`,
    none: {title: 'Nenhum câmbio recente', hint: 'O gráfico aparece quando a cooperativa publica uma taxa.'},
};

export const news: typeof en.news = {
    title: 'Notícias',
    none: {title: 'Nenhuma notícia ainda', hint: 'As notícias de mercado da cooperativa vão aparecer aqui.'},
};

export const grainForSale: typeof en.grainForSale = {
    title: 'Grãos à venda',
    owners: {member: 'Seus grãos', cooperative: 'Grãos da cooperativa'},
    available: 'Disponível',
    none: {
        title: 'Nenhum grão à venda',
        hint: 'Os grãos armazenados aparecem aqui quando a cooperativa os libera para venda.',
    },
};
