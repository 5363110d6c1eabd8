import {RATE_HISTORY_DAYS} from '../../../domain/exchangeRates';

export const market = {
    title: 'Market',
    hint: 'Quotes, exchange rates and news',
    keywords: 'quotes prices commodities soybean corn wheat dollar euro exchange rate news grain for sale sell',
};

export const quotes = {
    title: 'Quotes',
    delayed: 'delayed',
    none: {title: 'No quotes yet', hint: 'Prices appear here when the cooperative publishes them.'},
};

const CURRENCY_NAMES: Record<string, string> = {
    USD: 'US dollar',
    EUR: 'Euro',
    CNY: 'Chinese yuan',
    ARS: 'Argentine peso',
    PYG: 'Paraguayan guarani',
};

export const exchangeRates = {
    title: 'Exchange rate',
    period: `Last ${RATE_HISTORY_DAYS} days`,
    currencyName: (code: string): string => CURRENCY_NAMES[code] ?? code,
    chart: (lowest: string, highest: string): string => `Chart of the rate. Lowest ${lowest}, highest ${highest}.`,
    none: {title: 'No recent exchange rates', hint: 'The chart appears when the cooperative publishes a rate.'},
};

export const news = {
    title: 'News',
    none: {title: 'No news yet', hint: 'The cooperative’s market news will appear here.'},
};

export const grainForSale = {
    title: 'Grain for sale',
    owners: {member: 'Your grain', cooperative: 'The cooperative’s grain'},
    available: 'Available',
    none: {title: 'No grain for sale', hint: 'Stored grain appears here once the cooperative releases it for sale.'},
};
