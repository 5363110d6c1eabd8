import {type ReactElement, useState} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FailureBanner} from '../../components/forms/FailureBanner';
import {OnlineButton} from '../../components/OnlineButton';
import {Page} from '../../components/Page';
import {useTexts} from '../../hooks/useTexts';
import {useNavigation} from '../../navigation/useNavigation';
import {useUnsentInput} from '../../navigation/useUnsentInput';
import type {Outline} from './outline';
import {OutlineView} from './OutlineView';

interface RequestSummaryScreenProps {
    outline: Outline;
    /** Answers with the failure to show here. With none, it has moved on to another screen. */
    onSend(): Promise<unknown>;
}

export function RequestSummaryScreen({outline, onSend}: RequestSummaryScreenProps): ReactElement {
    const {requests: texts, common} = useTexts();
    const navigation = useNavigation();
    const [attempt, setAttempt] = useState<{isSending: boolean; error?: unknown}>({isSending: false});
    useUnsentInput(true);

    async function send(): Promise<void> {
        setAttempt({isSending: true});
        setAttempt({isSending: false, error: await onSend()});
    }

    return (
        <Page
            action={
                <>
                    <FailureBanner error={attempt.error} onRetry={send} />
                    <OnlineButton label={texts.send} busy={attempt.isSending} onPress={send} />
                </>
            }>
            <OutlineView {...outline} />
            <Banner tone="info" text={texts.checkFirst} />
            <Button kind="plain" label={common.edit} disabled={attempt.isSending} onPress={navigation.goBack} />
        </Page>
    );
}
