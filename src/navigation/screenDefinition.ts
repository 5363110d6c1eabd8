import type {ReactElement} from 'react';
import type {Texts} from '../locales/texts';

export interface ScreenDefinition {
    component(props: object): ReactElement;
    /** A screen without a title has no top bar, and draws behind the status bar. */
    title?(texts: Texts): string;
    /** Its top is dark in both themes. */
    hasBand?: true;
}
