import {createElement, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import {ServicesContext} from '../hooks/useServices';
import type {Services} from '../services/services';
import type {AppStore} from '../store/createStore';
import type {Router} from './router';
import type {Placement} from './ScreenContext';
import type {ScreenDefinition} from './screenDefinition';
import {ScreenHost} from './ScreenHost';
import {SCREENS} from './screens';

interface RootProps {
    componentId: string;
    placement: Placement;
    /** The screen's own props. Their type was checked where the screen was opened. */
    props: object;
}

/** Every screen is a React root of its own, so each gets the providers here. */
export function registerScreens(services: Services, store: AppStore, router: Router): void {
    for (const [name, {component, hasBand}] of Object.entries<ScreenDefinition>(SCREENS)) {
        const Root = ({componentId, placement, props}: RootProps): ReactElement => (
            <ServicesContext value={services}>
                <Provider store={store}>
                    <ScreenHost router={router} componentId={componentId} placement={placement} hasBand={hasBand}>
                        {createElement(component, props)}
                    </ScreenHost>
                </Provider>
            </ServicesContext>
        );
        services.navigation.registerComponent(name, () => Root);
    }
}
