export const profile = {
    title: 'Profile',
    hint: 'Your numbers, contacts and farms',
    keywords: 'my details data name registration number cpf cnpj tax farm property land hectares',
    registration: 'Registration',
    registrationOf: (registration: string): string => `Registration ${registration}`,
    kinds: {individual: 'Individual member', company: 'Company member'},
    taxIds: {individual: 'Individual number', company: 'Company number'},
    contacts: 'Contacts',
    farms: 'Farms',
    totalArea: (hectares: string): string => `${hectares} ha in all`,
    noFarms: {title: 'No farms on record', subtitle: 'The cooperative adds them to your registration.'},
};

export const privacyPolicy = {
    title: 'Privacy policy',
    cannotOpen: (url: string): string => `No browser opened. The policy is at ${url}`,
};
