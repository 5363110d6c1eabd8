import type {IconName} from '../../components/Icon';
import type {Tone} from '../../styles/theme';

export interface Fact {
    label: string;
    value: string;
}

/** What a request asks for, in words. Its row, its summary and its page are all drawn from this. */
export interface Outline {
    icon: IconName;
    figure: string;
    caption: string;
    facts: Fact[];
}

/** Where a request that was sent stands. */
export interface Standing {
    label: string;
    tone: Tone;
    /** What the member can expect now. */
    outlook: string;
}

export interface SentOutline extends Outline {
    status: Standing;
    /** Takes the caption's place in a list, where the facts do not show. */
    listCaption?: string;
}
