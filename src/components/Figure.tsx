import type {ReactElement} from 'react';
import {Text} from './Text';

interface FigureProps {
    value: string;
    /** Follows in small type: `bags`, or `of 120 bags contracted`. */
    suffix: string;
    variant?: 'figure' | 'title';
}

export function Figure({value, suffix, variant = 'figure'}: FigureProps): ReactElement {
    return (
        <Text variant={variant}>
            {value} <Text color="muted">{suffix}</Text>
        </Text>
    );
}

/** `R$ 999,999.99` is the longest that fits a narrow phone at full size. */
const LONGEST_AT_FULL_SIZE = 13;

/** The type for a screen's main figure. */
export function figureVariant(figure: string): 'figure' | 'headline' {
    return figure.length > LONGEST_AT_FULL_SIZE ? 'headline' : 'figure';
}
