import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScreen} from './ScreenContext';

/** Inside a tab, the tab bar has already cleared the home bar. */
export function useScreenInsets(): {top: number; bottom: number} {
    const {top, bottom} = useSafeAreaInsets();
    return {top, bottom: useScreen().placement === 'tab' ? 0 : bottom};
}
