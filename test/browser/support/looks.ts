import type {ViewportSize} from '@playwright/test';
import type {Language} from '../../../domain/languages';

export interface Look {
    language: Language;
    dark: boolean;
    viewport: ViewportSize;
}

export const LOOKS = {
    'light-en': {language: 'en', dark: false, viewport: {width: 390, height: 844}},
    'dark-pt': {language: 'pt', dark: true, viewport: {width: 390, height: 844}},
    'narrow-pt': {language: 'pt', dark: false, viewport: {width: 320, height: 640}},
} satisfies Record<string, Look>;
