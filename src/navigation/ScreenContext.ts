import {createContext, type RefObject, useContext} from 'react';
import type {ScreenNavigation} from './useNavigation';

/** Before sign-in, inside a tab, or in a modal over either. */
export type Placement = 'entrance' | 'tab' | 'modal';

interface HostedScreen {
    componentId: string;
    placement: Placement;
    navigation: ScreenNavigation;
    hasUnsentInput: RefObject<boolean>;
    onBackButton: RefObject<(() => void) | undefined>;
}

export const ScreenContext = createContext<HostedScreen | null>(null);

export function useScreen(): HostedScreen {
    const screen = useContext(ScreenContext);
    if (!screen) {
        throw new Error('useScreen needs a registered screen above it.');
    }
    return screen;
}
