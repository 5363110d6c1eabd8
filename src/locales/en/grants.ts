export const grants = {
    myAccount: 'My account',
    registrationOf: (registration: string): string => `Registration ${registration}`,
};
