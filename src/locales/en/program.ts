export const program = {
    title: 'Program info',
    hint: 'How it works and how to join',
    keywords: 'program programme benefits bonus loyalty certification rules join take part information',
    updatedOn: (date: string): string => `Updated on ${date}`,
    none: {title: 'No program published yet', hint: 'When the cooperative describes its program, it will show here.'},
};
