import type {AppFunction} from '.';

export const cooperativeFunctions: AppFunction[] = [
    {
        link: 'links',
        section: 'knowledge',
        icon: 'book-open-variant-outline',
        screen: 'Operational/ExternalContent',
        wording: texts => texts.externalContent,
    },
    {
        link: 'calendar',
        section: 'cooperative',
        icon: 'calendar-month-outline',
        screen: 'MyArea/Calendar',
        wording: texts => texts.calendar,
    },
    {
        link: 'program',
        section: 'cooperative',
        icon: 'hand-heart-outline',
        screen: 'MyArea/Program',
        wording: texts => texts.program,
    },
];
