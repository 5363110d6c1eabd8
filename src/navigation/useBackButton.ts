import {useEffect} from 'react';
import {useScreen} from './ScreenContext';

/** On a modal's first screen: while there is a step to go back, Android's back button takes it and the modal stays. */
export function useBackButton(stepBack: (() => void) | undefined): void {
    const {onBackButton} = useScreen();
    useEffect(() => {
        onBackButton.current = stepBack;
    }, [onBackButton, stepBack]);
}
