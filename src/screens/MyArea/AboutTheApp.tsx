import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Caption} from '../../components/Caption';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';

export function AboutTheApp(): ReactElement {
    const {privacyPolicy: texts, common} = useTexts();
    const {config, device, links} = useServices();
    const [cannotOpen, setCannotOpen] = useState(false);

    async function openPolicy(): Promise<void> {
        setCannotOpen(!(await links.open(config.privacyPolicyUrl)));
    }

    return (
        <View>
            {cannotOpen && <Banner tone="info" text={texts.cannotOpen(config.privacyPolicyUrl)} />}
            {config.privacyPolicyUrl !== '' && (
                <Button kind="plain" icon="open-in-new" label={texts.title} onPress={openPolicy} />
            )}
            <Caption align="center">{common.version(device.appVersion)}</Caption>
        </View>
    );
}
