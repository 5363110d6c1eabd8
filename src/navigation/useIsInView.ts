import {useAppSelector} from '../store/hooks';
import {useScreen} from './ScreenContext';

/** False while another screen, another tab or another app covers this screen. */
export function useIsInView(): boolean {
    const {componentId} = useScreen();
    return useAppSelector(({phone}) => phone.inForeground && phone.visibleComponentId === componentId);
}
