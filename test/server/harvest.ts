import {importFile} from './imports';

/** Sends a grain-stock file. A line is 30 t of the cooperative's 2026 soybean, for sale, apart from its own cells. */
export function importStock(cooperative, lines) {
    const usual = {registration: '', product: 'Soybean', harvest_year: 2026, for_sale: 'yes', tonnes: 30};
    return importFile(
        cooperative,
        'grain-stock',
        lines.map(cells => ({...usual, ...cells})),
    );
}
