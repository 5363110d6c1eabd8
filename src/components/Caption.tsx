import type {ComponentProps, ReactElement} from 'react';
import {Text} from './Text';

export function Caption(props: Omit<ComponentProps<typeof Text>, 'variant'>): ReactElement {
    return <Text variant="caption" color="muted" {...props} />;
}
