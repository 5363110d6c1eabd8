import type {ReactElement} from 'react';
import type {Transfer} from '../../../../domain/transfers';
import {Button} from '../../../components/Button';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useAppSelector} from '../../../store/hooks';
import {useTransferOutline} from './useTransferOutline';

export function ShareReceiptButton({transfer}: {transfer: Transfer}): ReactElement {
    const texts = useTexts().receipt;
    const outlineOf = useTransferOutline();
    const {sharing, crashReports} = useServices();
    const memberName = useAppSelector(state => state.session.member?.name);

    /** The text names the status, so that a pending transfer cannot pass for a payment. */
    function share(): void {
        const {figure, status, facts} = outlineOf(transfer);
        const lines = [
            `${texts.captions[transfer.status]}: ${figure}`,
            `${texts.status}: ${status.label}`,
            `${texts.from}: ${memberName}`,
            ...facts.map(({label, value}) => `${label}: ${value}`),
        ];
        sharing.shareText(lines.join('\n')).catch(crashReports.report);
    }

    return <Button kind="tinted" icon="share-variant-outline" label={texts.share} onPress={share} />;
}
