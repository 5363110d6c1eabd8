import type {ReactElement} from 'react';
import {Page} from '../../../components/Page';
import {Placeholder} from '../../../components/Placeholder';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

/** Where a change of password or authenticator ends. */
export function ChangedScreen({title, hint}: {title: string; hint: string}): ReactElement {
    useAnnouncement(title);
    return (
        <Page>
            <Placeholder icon="shield-check-outline" tone="primary" title={title} hint={hint} />
        </Page>
    );
}
