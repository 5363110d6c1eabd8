import type {ReactElement} from 'react';
import type {Transfer} from '../../../../domain/transfers';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {TRANSFER_TONES} from './transferTones';

export function TransferRow({transfer, onPress}: {transfer: Transfer; onPress(): void}): ReactElement {
    const texts = useTexts().transfers;
    const formats = useFormats();
    const tone = TRANSFER_TONES[transfer.status];

    return (
        <Row
            leading={<IconTile icon="bank-outline" tone={tone} />}
            title={formats.money(transfer.amountCents)}
            subtitle={transfer.destAccount}
            trailing={<Tag tone={tone} label={texts.statuses[transfer.status]} />}
            accessory={null}
            onPress={onPress}
        />
    );
}
