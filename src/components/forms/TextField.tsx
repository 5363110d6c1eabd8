import {type ReactElement, useState} from 'react';
import {useTexts} from '../../hooks/useTexts';
import {IconButton} from '../IconButton';
import {FieldFrame, type FieldWording} from './FieldFrame';
import {Input, type InputProps} from './Input';

export interface TextFieldProps extends Omit<InputProps, 'onFocus' | 'onBlur'>, FieldWording {
    /** A password: hidden, with a button that shows it. */
    secret?: boolean;
    onBlur?(): void;
}

export function TextField({label, hint, problem, secret, onBlur, ...input}: TextFieldProps): ReactElement {
    const texts = useTexts().common;
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const secrecy: InputProps = secret ? {secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false} : {};

    function leave(): void {
        setFocused(false);
        onBlur?.();
    }

    return (
        <FieldFrame label={label} hint={hint} problem={problem} focused={focused}>
            <Input aria-label={label} onFocus={() => setFocused(true)} onBlur={leave} {...secrecy} {...input} />
            {secret && (
                <IconButton
                    icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                    label={revealed ? texts.hidePassword : texts.showPassword}
                    onPress={() => setRevealed(!revealed)}
                />
            )}
        </FieldFrame>
    );
}
