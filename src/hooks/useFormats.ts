import {FORMATS, type Formats} from '../../domain/formats';
import {languageOf} from '../../domain/languages';
import {useServices} from './useServices';

export function useFormats(): Formats {
    return FORMATS[languageOf(useServices().device.languageTag)];
}
