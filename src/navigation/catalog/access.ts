import type {AppFunction} from '.';

export const accessFunctions: AppFunction[] = [
    {
        link: 'access',
        section: 'account',
        icon: 'account-multiple-outline',
        screen: 'MyArea/Access',
        wording: texts => texts.grants,
    },
];
