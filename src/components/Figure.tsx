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
