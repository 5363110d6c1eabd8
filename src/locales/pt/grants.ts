import type * as en from '../en';

export const grants: typeof en.grants = {
    myAccount: 'Minha conta',
    registrationOf: registration => `Matrícula ${registration}`,
};
