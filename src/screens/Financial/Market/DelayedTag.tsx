import type {ReactElement} from 'react';
import {isDelayedAt, type Quote} from '../../../../domain/quotes';
import {Tag} from '../../../components/Tag';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';

/** Shows nothing for a fresh quote. One that was fresh when it was saved may have run out since. */
export function DelayedTag({quote}: {quote: Quote}): ReactElement | null {
    const texts = useTexts().quotes;
    const {clock} = useServices();
    const isDelayed = quote.delayed || isDelayedAt(clock(), quote.freshUntil);
    return isDelayed ? <Tag label={texts.delayed} tone="warning" /> : null;
}
