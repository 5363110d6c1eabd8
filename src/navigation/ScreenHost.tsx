import {ThemeProvider} from '@rneui/themed';
import {type ReactElement, type ReactNode, useEffect, useMemo, useRef} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useServices} from '../hooks/useServices';
import {useTexts} from '../hooks/useTexts';
import {layout} from '../styles/layout';
import {DARK_THEME, LIGHT_THEME} from '../styles/theme';
import {CLOSE_BUTTON, HARDWARE_BACK_BUTTON, themeOptions} from './options';
import type {Router} from './router';
import {type Placement, ScreenContext} from './ScreenContext';
import {useButtonPress} from './topBar';

interface ScreenHostProps {
    router: Router;
    componentId: string;
    placement: Placement;
    hasBand?: boolean;
    children: ReactNode;
}

/** What surrounds every screen: its theme, its safe area, its native bars and, in a modal, the way out. */
export function ScreenHost({router, componentId, placement, hasBand, children}: ScreenHostProps): ReactElement {
    const {navigation, dialogs} = useServices();
    const texts = useTexts().common;
    const isDark = useColorScheme() === 'dark';
    const hasUnsentInput = useRef(false);
    const onBackButton = useRef<() => void>(undefined);
    const screen = useMemo(
        () => ({
            componentId,
            placement,
            hasUnsentInput,
            onBackButton,
            navigation: router.navigationFrom(componentId, placement),
        }),
        [router, componentId, placement],
    );

    useEffect(() => {
        navigation.mergeOptions(componentId, themeOptions(isDark, hasBand));
    }, [navigation, componentId, isDark, hasBand]);

    async function leaveModal(): Promise<void> {
        if (placement === 'modal' && (!hasUnsentInput.current || (await dialogs.confirm(texts.discardQuestion)))) {
            await screen.navigation.closeModal();
        }
    }
    useButtonPress(componentId, CLOSE_BUTTON, leaveModal);
    useButtonPress(componentId, HARDWARE_BACK_BUTTON, () =>
        onBackButton.current ? onBackButton.current() : leaveModal(),
    );

    return (
        <GestureHandlerRootView style={layout.fill}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
                    <ScreenContext value={screen}>{children}</ScreenContext>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
