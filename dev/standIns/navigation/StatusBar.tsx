import {type ReactElement, useSyncExternalStore} from 'react';
import type {OptionsStatusBar} from 'react-native-navigation';
import {connectivity, isOnline} from '../connectivity';
import {Glyph} from '../Glyph';

export function StatusBar({options}: {options?: OptionsStatusBar}): ReactElement {
    const online = useSyncExternalStore(connectivity.subscribe, isOnline);
    return (
        <div className="status-bar" data-style={options?.style} aria-hidden>
            <Glyph name={online ? 'signal-cellular-2' : 'airplane'} />
            <Glyph name="battery-70" />
        </div>
    );
}
