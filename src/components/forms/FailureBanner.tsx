import type {ReactElement} from 'react';
import {isWorthRetrying} from '../../../domain/errors';
import {useFailureText} from '../../hooks/useFailureText';
import {useTexts} from '../../hooks/useTexts';
import {type Action, Banner} from '../Banner';

interface FailureBannerProps {
    error: unknown;
    onRetry(): void;
    /** The way out of a refusal that sending again would not change. */
    remedy?: Action;
}

/** Says why a form was not accepted. It shows nothing while there is no error. */
export function FailureBanner({error, onRetry, remedy}: FailureBannerProps): ReactElement | null {
    const texts = useTexts().common;
    const text = useFailureText(error);
    if (!error) {
        return null;
    }
    return (
        <Banner
            tone="error"
            text={text}
            action={isWorthRetrying(error) ? {label: texts.retry, onPress: onRetry} : remedy}
        />
    );
}
