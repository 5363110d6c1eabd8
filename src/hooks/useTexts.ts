import {type Texts, textsFor} from '../locales/texts';
import {useServices} from './useServices';

export function useTexts(): Texts {
    return textsFor(useServices().device);
}
