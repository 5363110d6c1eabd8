import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {Enrolment} from '../../../../domain/signIn';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Intro} from '../../../components/Intro';
import {QrCode} from '../../../components/QrCode';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';

/** Three ways to get a new secret into an authenticator, which is usually on this same phone. */
export function EnrolmentSteps({enrolment}: {enrolment: Enrolment}): ReactElement {
    const texts = useTexts().enrolment;
    const {links, sharing} = useServices();
    const [hasNoApp, setHasNoApp] = useState(false);
    const [isCopied, setCopied] = useState(false);

    async function openAuthenticator(): Promise<void> {
        setHasNoApp(!(await links.open(enrolment.otpauthUri)));
    }

    function copy(): void {
        sharing.copyText(enrolment.secret);
        setCopied(true);
    }

    return (
        <>
            <Intro title={texts.title} text={texts.text} />
            <Card>
                <Button kind="tinted" icon="open-in-new" label={texts.openApp} onPress={openAuthenticator} />
                {hasNoApp && <Banner tone="warning" text={texts.noApp} />}
                <View style={layout.centered}>
                    <QrCode text={enrolment.otpauthUri} label={texts.qrCode} size={164} />
                    <Text variant="label" align="center" selectable>
                        {enrolment.secret.match(/.{1,4}/g)?.join(' ')}
                    </Text>
                </View>
                <Button
                    kind="plain"
                    icon={isCopied ? 'check' : 'content-copy'}
                    label={isCopied ? texts.copied : texts.copy}
                    onPress={copy}
                />
            </Card>
            <SectionTitle title={texts.thenType} />
        </>
    );
}
