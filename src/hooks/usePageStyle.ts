import type {ViewStyle} from 'react-native';
import {useScreenInsets} from '../navigation/useScreenInsets';
import {SIZES} from '../styles/theme';

/** The margins of a screen's scrolling content. An action bar, if there is one, clears the home bar itself. */
export function usePageStyle(hasActionBar: boolean): ViewStyle {
    const {bottom} = useScreenInsets();
    return {
        flexGrow: 1,
        paddingHorizontal: SIZES.margin,
        paddingTop: 4,
        paddingBottom: SIZES.margin + (hasActionBar ? 0 : bottom),
    };
}
