import {type ReactElement, useEffect, useSyncExternalStore} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {BottomTabs} from './BottomTabs';
import {visibleScreen} from './layers';
import type {NavigationStandIn} from './navigationStandIn';
import {merged} from './options';
import {ScreenFrame} from './ScreenFrame';
import './navigation.css';

interface NavigatorProps {
    navigation: NavigationStandIn;
}

/** Each screen's own provider starts from this one's insets, so it draws at once and hears its first appear event. */
export function Navigator({navigation}: NavigatorProps): ReactElement {
    return (
        <div className="layer">
            <SafeAreaProvider>
                <Layers navigation={navigation} />
            </SafeAreaProvider>
        </div>
    );
}

function Layers({navigation}: NavigatorProps): ReactElement[] {
    const layers = useSyncExternalStore(navigation.layers.subscribe, navigation.layers.get);
    const defaults = useSyncExternalStore(navigation.defaults.subscribe, navigation.defaults.get);
    const visible = visibleScreen(layers);

    // React runs this after the effects of the screens below it, which have subscribed by then.
    useEffect(() => {
        if (visible) {
            navigation.announce(visible);
        }
    }, [navigation, visible]);

    return layers.map(layer => (
        <div key={layer.key} className="layer" inert={layer !== layers.at(-1)}>
            <div className="screens">
                {layer.stacks.flatMap(stack =>
                    stack.screens.map((screen, depth) => (
                        <ScreenFrame
                            key={screen.key}
                            navigation={navigation}
                            screen={screen}
                            options={merged(defaults, layer.options, stack.options, screen.options)}
                            covered={screen !== visible}
                            canGoBack={depth > 0}
                        />
                    )),
                )}
            </div>
            {layer.stacks.length > 1 && (
                <BottomTabs
                    layer={layer}
                    options={merged(defaults, layer.options)}
                    onSelect={currentTabIndex =>
                        navigation.service.mergeOptions(layer.id, {bottomTabs: {currentTabIndex}})
                    }
                />
            )}
        </div>
    ));
}
