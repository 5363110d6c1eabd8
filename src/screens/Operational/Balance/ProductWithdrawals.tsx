import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {Balance} from '../../../../domain/balances';
import {MissingData} from '../../../components/queries/MissingData';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useWithdrawalsQuery} from '../../../store/endpoints/balances';

export function ProductWithdrawals({balance: {productCode, unit}}: {balance: Balance}): ReactElement {
    const texts = useTexts().balance;
    const formats = useFormats();
    const navigation = useNavigation();
    const query = useWithdrawalsQuery(productCode);
    if (!query.currentData) {
        return <MissingData query={query} />;
    }

    const {items, other} = query.currentData;
    return (
        <RowGroup>
            {items.map(({pickupId, code, handedOutAt, quantity}) => (
                <Row
                    key={pickupId}
                    title={formats.date(DateTime.fromISO(handedOutAt))}
                    subtitle={texts.pickup(code)}
                    trailing={<Text variant="strong">{formats.quantity(quantity, unit)}</Text>}
                    accessory={null}
                    onPress={() => navigation.push('Operational/SeedPickup/Pass', {id: pickupId})}
                />
            ))}
            {other !== 0 && (
                <Row
                    title={other > 0 ? texts.otherWithdrawals : texts.correction}
                    subtitle={texts.recordedByCooperative}
                    trailing={<Text variant="strong">{formats.quantity(other, unit)}</Text>}
                />
            )}
        </RowGroup>
    );
}
