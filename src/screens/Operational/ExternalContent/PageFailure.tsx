import type {ReactElement} from 'react';
import {Page} from '../../../components/Page';
import {Placeholder, type PlaceholderProps} from '../../../components/Placeholder';
import {useOnline} from '../../../hooks/useOnline';
import {useTexts} from '../../../hooks/useTexts';

export function PageFailure({onRetry}: {onRetry(): void}): ReactElement {
    const {browser: texts, common} = useTexts();
    const cause: PlaceholderProps = useOnline()
        ? {icon: 'cloud-alert-outline', tone: 'error', ...texts.failed}
        : {icon: 'cloud-off-outline', title: common.noConnection, hint: texts.offlineHint};

    return (
        <Page>
            <Placeholder {...cause} action={{label: common.retry, icon: 'refresh', onPress: onRetry}} />
        </Page>
    );
}
