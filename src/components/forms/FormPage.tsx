import {type ReactElement, type ReactNode, useState} from 'react';
import {Platform} from 'react-native';
import {KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView} from 'react-native-keyboard-controller';
import {usePageStyle} from '../../hooks/usePageStyle';
import {useScreenInsets} from '../../navigation/useScreenInsets';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';
import {ActionBar} from '../ActionBar';

/** Keeps a focused field's problem in sight too. */
const ROOM_UNDER_FIELD = 56;

/** On Android the navigation library shrinks the screen, and making room again would lift the action twice as high. */
const KEYBOARD_COVERS_SCREEN = Platform.OS !== 'android';

/** A screen with fields. The focused field and the main action both stay above the keyboard. */
export function FormPage({action, children}: {action?: ReactNode; children: ReactNode}): ReactElement {
    const pageStyle = usePageStyle(Boolean(action));
    const {bottom} = useScreenInsets();
    const [actionHeight, setActionHeight] = useState(0);

    return (
        <KeyboardProvider statusBarTranslucent navigationBarTranslucent preserveEdgeToEdge preload={false}>
            <KeyboardAwareScrollView
                enabled={KEYBOARD_COVERS_SCREEN}
                bottomOffset={actionHeight + ROOM_UNDER_FIELD}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[pageStyle, layout.column]}>
                {children}
            </KeyboardAwareScrollView>
            {action && (
                <KeyboardStickyView
                    enabled={KEYBOARD_COVERS_SCREEN}
                    offset={{opened: Math.max(bottom - SIZES.gap, 0)}}
                    onLayout={event => setActionHeight(event.nativeEvent.layout.height)}>
                    <ActionBar>{action}</ActionBar>
                </KeyboardStickyView>
            )}
        </KeyboardProvider>
    );
}
