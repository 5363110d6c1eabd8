import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SupportChannel} from '../../../../domain/supportChannels';
import {Banner} from '../../../components/Banner';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';

export function SupportChannelRow({channel}: {channel: SupportChannel}): ReactElement {
    const texts = useTexts().support;
    const {links, sharing} = useServices();
    const [cannotOpen, setCannotOpen] = useState(false);

    async function open(): Promise<void> {
        setCannotOpen(!(await links.open(urlOf(channel))));
    }

    return (
        <>
            <Row
                leading={
                    <IconTile
                        icon={channel.kind === 'phone' ? 'phone-outline' : 'email-outline'}
                        tone={channel.kind === 'phone' ? 'primary' : 'info'}
                    />
                }
                title={channel.label}
                subtitle={channel.value}
                onPress={open}
            />
            {cannotOpen && (
                <View style={styles.notice}>
                    <Banner
                        tone="info"
                        text={texts.cannotOpen[channel.kind](channel.value)}
                        action={{label: texts.copy, onPress: () => sharing.copyText(channel.value)}}
                    />
                </View>
            )}
        </>
    );
}

function urlOf({kind, value}: SupportChannel): string {
    return kind === 'phone'
        ? `tel:${value.replace(/[^\d+]/g, '')}`
        : `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
}

const styles = StyleSheet.create({notice: {padding: 14, paddingTop: 0}});
