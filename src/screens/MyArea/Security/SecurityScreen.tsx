import type {ReactElement} from 'react';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {QueryPage} from '../../../components/queries/QueryPage';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useOnline} from '../../../hooks/useOnline';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useTrustedDevicesQuery} from '../../../store/endpoints/security';
import {SignOutEverywhere} from './SignOutEverywhere';
import {TrustedDevices} from './TrustedDevices';

export function SecurityScreen(): ReactElement {
    const {passwordChange, factorReset} = useTexts();
    const navigation = useNavigation();
    const devices = useTrustedDevicesQuery();

    return (
        <QueryPage
            query={devices}
            controls={
                <RowGroup>
                    <FormRow
                        icon="key-outline"
                        wording={passwordChange}
                        onPress={() => navigation.openModal('MyArea/Security/Password')}
                    />
                    <FormRow
                        icon="shield-refresh-outline"
                        wording={factorReset}
                        onPress={() => navigation.openModal('MyArea/Security/ResetFactor')}
                    />
                </RowGroup>
            }
            action={<SignOutEverywhere />}>
            {({items}) => <TrustedDevices devices={items} />}
        </QueryPage>
    );
}

interface FormRowProps {
    icon: IconName;
    wording: {title: string; hint: string};
    onPress(): void;
}

function FormRow({icon, wording, onPress}: FormRowProps): ReactElement {
    const texts = useTexts().common;
    return useOnline() ? (
        <Row leading={<IconTile icon={icon} />} title={wording.title} subtitle={wording.hint} onPress={onPress} />
    ) : (
        <Row leading={<IconTile icon={icon} tone="neutral" />} title={wording.title} subtitle={texts.noConnection} />
    );
}
