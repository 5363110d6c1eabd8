export const externalContent = {
    title: 'External content',
    hint: 'Research, agronomy, publications',
    keywords:
        'research results trials agronomic platform publications magazine documents business intelligence BI portal links site',
    ownSignIn: 'These are other sites, and some have their own sign-in. Never type your Tulha password there.',
    none: {
        title: 'No platforms yet',
        hint: 'Research, publications and other sites of the cooperative will show here.',
    },
};

export const browser = {
    previousPage: 'Back one page',
    openOutside: 'Open in browser',
    cannotOpen: 'No browser on this device opened the page.',
    copyAddress: 'Copy address',
    failed: {title: 'This page did not load', hint: 'The site may be down, or its address may not be secure.'},
    offlineHint: 'This page needs a signal. Try again when it returns.',
};
