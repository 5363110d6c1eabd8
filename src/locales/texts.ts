import {type Language, languageOf} from '../../domain/languages';
import * as en from './en';
import * as pt from './pt';

export type Texts = typeof en;

export const TEXTS: Record<Language, Texts> = {en, pt};

export function textsFor(device: {languageTag: string}): Texts {
    return TEXTS[languageOf(device.languageTag)];
}
