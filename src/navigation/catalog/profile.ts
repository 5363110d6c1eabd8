import type {AppFunction} from '.';

export const profileFunctions: AppFunction[] = [
    {
        link: 'profile',
        section: 'profile',
        icon: 'account-outline',
        screen: 'MyArea/Profile',
        wording: texts => texts.profile,
    },
    {
        link: 'security',
        section: 'account',
        icon: 'shield-check-outline',
        screen: 'MyArea/Security',
        wording: texts => texts.security,
    },
];
