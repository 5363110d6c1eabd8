import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {atItsOffset} from '../../../domain/dates';
import type {Pickup} from '../../../domain/seedPickups';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {DateTile} from '../../components/DateTile';
import {IconTile} from '../../components/IconTile';
import {OnlineButton} from '../../components/OnlineButton';
import {Row} from '../../components/Row';
import {useTexts} from '../../hooks/useTexts';
import {useNavigation} from '../../navigation/useNavigation';
import {useStartBooking} from '../Operational/SeedPickup/Booking/useStartBooking';
import {usePickupWording} from '../Operational/SeedPickup/usePickupWording';

export function NextPickupCard({pickup}: {pickup: Pickup | undefined}): ReactElement {
    const {home: texts, booking} = useTexts();
    const wording = usePickupWording();
    const navigation = useNavigation();
    const startBooking = useStartBooking();

    return (
        <Card flush style={styles.card}>
            {pickup ? (
                <Row
                    leading={<DateTile date={atItsOffset(pickup.slot.start)} tone="warning" />}
                    overline={texts.nextPickup}
                    title={wording.products(pickup.items)}
                    subtitle={wording.whenAndWhere(pickup)}
                    onPress={() => navigation.push('Operational/SeedPickup/Pass', {id: pickup.id})}
                />
            ) : (
                <Row leading={<IconTile icon="seed-outline" />} title={texts.yourSeed} subtitle={texts.yourSeedHint} />
            )}
            <View style={styles.buttons}>
                <ButtonRow>
                    <Button
                        kind="tinted"
                        label={texts.myBalance}
                        onPress={() => navigation.push('Operational/Balance')}
                    />
                    <OnlineButton label={booking.shortTitle} onPress={() => startBooking()} />
                </ButtonRow>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({card: {paddingTop: 4}, buttons: {padding: 14, paddingTop: 2}});
