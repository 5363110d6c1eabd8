export const grainStock = {
    title: 'Grain stock',
    hint: 'Tonnes stored by harvest year',
    keywords: 'silo storage warehouse deposit stored tonnes bags soybean corn maize wheat barley crop',
    none: {title: 'No grain in storage', hint: 'Your grain appears here once the cooperative records it in storage.'},
    totalStored: 'Total stored',
    ofBagSize: (bags: string, size: string): string => `${bags} of ${size}`,
    harvest: (year: string): string => `${year} harvest`,
    forSale: (quantity: string): string => `${quantity} for sale`,
    notForSale: 'Not for sale',
};
