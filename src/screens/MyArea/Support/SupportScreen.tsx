import type {ReactElement} from 'react';
import {Intro} from '../../../components/Intro';
import {QueryList} from '../../../components/queries/QueryList';
import {useTexts} from '../../../hooks/useTexts';
import {useSupportChannelsQuery} from '../../../store/endpoints/supportChannels';
import {SupportChannelRow} from './SupportChannelRow';

export function SupportScreen(): ReactElement {
    const texts = useTexts().support;
    const channels = useSupportChannelsQuery();

    return (
        <QueryList
            query={channels}
            header={channels.currentData?.items[0] && <Intro icon="headset" {...texts.intro} />}
            empty={{icon: 'headset', ...texts.none}}
            keyOf={channel => channel.code}
            renderItem={channel => <SupportChannelRow channel={channel} />}
        />
    );
}
