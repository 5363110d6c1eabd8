export const surplus = {
    title: 'Surplus report',
    hint: 'Your share of the year’s result',
    keywords: 'year-end distribution patronage dividend profit income tax accountant pdf',
    none: {
        title: 'No surplus report yet',
        hint: 'Your share appears here once the cooperative has distributed a year’s result.',
    },
    year: 'Year',
    shareOf: (year: number): string => `Your share of ${year}`,
    gross: 'Before deductions',
    deductions: 'Deductions',
    byActivity: 'By activity',
    exportPdf: 'Export as PDF',
    couldNotShare: 'This phone could not share the file. Check that it has free space.',
};
