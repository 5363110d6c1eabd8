import {type ReactElement, useMemo} from 'react';
import type {Options} from 'react-native-navigation';
import type {Screen} from './layers';
import type {NavigationStandIn} from './navigationStandIn';
import {cssColor} from './options';
import {StatusBar} from './StatusBar';
import {TopBar} from './TopBar';

interface ScreenFrameProps {
    navigation: NavigationStandIn;
    screen: Screen;
    options: Options;
    covered: boolean;
    canGoBack: boolean;
}

export function ScreenFrame({navigation, screen, options, covered, canGoBack}: ScreenFrameProps): ReactElement {
    const {layout, statusBar, topBar = {}} = options;
    const background = cssColor(layout?.componentBackgroundColor ?? layout?.backgroundColor);

    // On a phone each screen is a React root of its own, which no navigation command renders again.
    const content = useMemo(() => {
        const Component = navigation.componentOf(screen);
        return <Component {...screen.passProps} componentId={screen.id} componentName={screen.name} />;
    }, [navigation, screen]);

    return (
        <div className="screen" inert={covered} style={{background}}>
            {topBar.visible !== false && (
                <TopBar
                    options={topBar}
                    onBack={canGoBack ? () => navigation.service.pop(screen.id) : null}
                    onButton={buttonId => navigation.pressButton({componentId: screen.id, buttonId})}
                />
            )}
            <main>{content}</main>
            <StatusBar options={statusBar} />
        </div>
    );
}
