import type {ReactElement} from 'react';
import {useOnline} from '../hooks/useOnline';
import {useTexts} from '../hooks/useTexts';
import {Button, type ButtonProps} from './Button';

/** A button that needs the server. Nothing is queued, so without a signal it says why it is off. */
export function OnlineButton(props: ButtonProps): ReactElement {
    const texts = useTexts().common;
    const online = useOnline();
    return online ? (
        <Button {...props} />
    ) : (
        <Button {...props} label={texts.noConnection} icon="cloud-off-outline" disabled />
    );
}
