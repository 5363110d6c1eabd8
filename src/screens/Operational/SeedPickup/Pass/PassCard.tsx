import {makeStyles} from '@rneui/themed';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Caption} from '../../../../components/Caption';
import {FactRow} from '../../../../components/FactRow';
import {QrCode} from '../../../../components/QrCode';
import {RowGroup} from '../../../../components/RowGroup';
import {Text} from '../../../../components/Text';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {layout} from '../../../../styles/layout';
import {SIZES} from '../../../../styles/theme';
import {PickupTag} from '../PickupTag';
import {usePickupWording} from '../usePickupWording';
import {DriverRow} from './DriverRow';

export function PassCard({pickup}: {pickup: Pickup}): ReactElement {
    const styles = useStyles();
    const {pass: texts, slots} = useTexts();
    const formats = useFormats();
    const wording = usePickupWording();
    const {code, status, items, handedOutAt} = pickup;

    return (
        <RowGroup>
            <View style={[layout.spread, styles.band]}>
                <View style={layout.shrink}>
                    <Text variant="title" color="onBand" role="heading">
                        {wording.when(pickup.slot)}
                    </Text>
                    <Text color="mutedOnBand">{slots.unit(pickup.unit.name)}</Text>
                </View>
                <PickupTag pickup={pickup} />
            </View>
            {status === 'booked' && (
                <View style={styles.scan}>
                    <QrCode text={code} label={texts.qrCode} size={174} />
                    <Text variant="title" selectable style={styles.code}>
                        {code}
                    </Text>
                    <Caption align="center">{texts.showIt}</Caption>
                </View>
            )}
            {items.map(item => (
                <FactRow
                    key={item.productCode}
                    label={item.product}
                    value={status === 'done' ? wording.collected([item]) : wording.total([item])}
                />
            ))}
            {status !== 'cancelled' && <DriverRow pickup={pickup} />}
            {handedOutAt && (
                <FactRow label={texts.collectedOn} value={formats.dateAndTime(DateTime.fromISO(handedOutAt))} />
            )}
            {status !== 'booked' && <FactRow label={texts.code} value={code} />}
        </RowGroup>
    );
}

const useStyles = makeStyles(({colors}) => ({
    band: {rowGap: 8, paddingHorizontal: SIZES.margin, paddingVertical: 14, backgroundColor: colors.band},
    scan: {alignItems: 'center', paddingHorizontal: 8, paddingVertical: 12},
    code: {marginTop: 4, letterSpacing: 2},
}));
