import {importFile} from './imports';

const SOYBEAN = {
    symbol: 'SOY',
    name: 'Soybean',
    unit: '60 kg bag',
    price: '128,50',
    change_pct: '0,8',
    as_of: '2027-01-07 08:30',
};

/** Each row is this morning's soybean quote, apart from the cells given. */
export function importQuotes(cooperative, rows = [{}]) {
    return importFile(
        cooperative,
        'quotes',
        rows.map(cells => ({...SOYBEAN, ...cells})),
    );
}

export function importRates(cooperative, currency, ratesByDate) {
    const rows = Object.entries(ratesByDate).map(([date, rate]) => ({currency, date, rate}));
    return importFile(cooperative, 'exchange-rates', rows);
}

export function importSurplus(cooperative, {registration}, year, amountsByActivity) {
    const rows = Object.entries(amountsByActivity).map(([activity, amount]) => ({
        registration,
        year,
        activity,
        amount,
    }));
    return importFile(cooperative, 'surplus', rows);
}

export function putArticle(cooperative, code, fields = {}) {
    return cooperative.office.put(`/admin/news/${code}`, {title: 'Soybean firms', body: 'Prices rose.', ...fields});
}
