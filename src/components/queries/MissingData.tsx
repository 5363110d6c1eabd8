import type {ReactElement} from 'react';
import {useFailureText} from '../../hooks/useFailureText';
import {useOnline} from '../../hooks/useOnline';
import {useTexts} from '../../hooks/useTexts';
import {Placeholder} from '../Placeholder';
import {hasFailed, type Query} from './query';
import {Skeleton} from './Skeleton';

/** What shows while a query has no data: offline, failed or loading. */
export function MissingData({query}: {query: Query<unknown>}): ReactElement {
    const texts = useTexts().common;
    const online = useOnline();
    const failureText = useFailureText(query.error);

    if (!online) {
        return <Placeholder icon="cloud-off-outline" title={texts.nothingSaved} hint={texts.nothingSavedHint} />;
    }
    if (hasFailed(query)) {
        return (
            <Placeholder
                icon="cloud-alert-outline"
                tone="error"
                title={texts.couldNotLoad}
                hint={failureText}
                action={{label: texts.retry, icon: 'refresh', onPress: query.refetch}}
            />
        );
    }
    return <Skeleton />;
}
