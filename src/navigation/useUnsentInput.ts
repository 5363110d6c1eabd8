import {useEffect} from 'react';
import {useScreen} from './ScreenContext';

/** While true, cancelling this modal asks first. */
export function useUnsentInput(hasInput: boolean): void {
    const {hasUnsentInput} = useScreen();
    useEffect(() => {
        hasUnsentInput.current = hasInput;
    }, [hasUnsentInput, hasInput]);
}
