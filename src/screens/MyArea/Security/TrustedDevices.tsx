import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {TrustedDevice} from '../../../../domain/security';
import {Caption} from '../../../components/Caption';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormats} from '../../../hooks/useFormats';
import {useOnline} from '../../../hooks/useOnline';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {forgetDeviceToken, useRemoveDeviceMutation} from '../../../store/endpoints/security';
import {useAppDispatch} from '../../../store/hooks';

export function TrustedDevices({devices}: {devices: TrustedDevice[]}): ReactElement {
    const texts = useTexts().trustedDevices;
    const dispatch = useAppDispatch();
    const [removeDevice, attempt] = useRemoveDeviceMutation();
    const attempted = devices.find(device => device.id === attempt.originalArgs);

    async function remove(device: TrustedDevice): Promise<void> {
        const {error} = await removeDevice(device.id);
        if (!error && device.current) {
            await dispatch(forgetDeviceToken());
        }
    }

    return (
        <>
            <SectionTitle title={texts.title} />
            {attempted && <FailureBanner error={attempt.error} onRetry={() => remove(attempted)} />}
            <RowGroup>
                {devices.map(device => (
                    <DeviceRow
                        key={device.id}
                        device={device}
                        isLeaving={device === attempted && !attempt.isError}
                        onRemove={() => remove(device)}
                    />
                ))}
                {devices.length === 0 && (
                    <Row leading={<IconTile icon="cellphone-lock" tone="neutral" />} {...texts.none} />
                )}
            </RowGroup>
            {devices.length > 0 && <Caption>{texts.explanation}</Caption>}
        </>
    );
}

interface DeviceRowProps {
    device: TrustedDevice;
    isLeaving: boolean;
    onRemove(): void;
}

function DeviceRow({device, isLeaving, onRemove}: DeviceRowProps): ReactElement {
    const texts = useTexts().trustedDevices;
    const formats = useFormats();
    const online = useOnline();
    const {dialogs} = useServices();
    const name = device.label || texts.unnamed;
    const lastDay = formats.dayAndMonth(DateTime.fromISO(device.trustedUntil));

    async function askAndRemove(): Promise<void> {
        if (await dialogs.confirm(texts.removeQuestion(name))) {
            onRemove();
        }
    }

    return (
        <Row
            leading={device.current ? <IconTile icon="cellphone-check" /> : <IconTile icon="cellphone" tone="info" />}
            overline={device.current ? texts.thisDevice : undefined}
            title={name}
            subtitle={isLeaving ? texts.removing : texts.until(lastDay)}
            accessory={
                <IconButton
                    icon="trash-can-outline"
                    color="error"
                    label={texts.remove(name)}
                    disabled={!online || isLeaving}
                    onPress={askAndRemove}
                />
            }
        />
    );
}
