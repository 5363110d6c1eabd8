import type {ReactElement} from 'react';
import type {OptionsTopBar} from 'react-native-navigation';
import {Glyph} from '../Glyph';
import {SYSTEM_TEXTS} from '../systemTexts';
import {cssColor} from './options';

interface TopBarProps {
    options: OptionsTopBar;
    /** Null on the first screen of a stack. */
    onBack: (() => void) | null;
    onButton(buttonId: string): void;
}

export function TopBar({options, onBack, onButton}: TopBarProps): ReactElement {
    const {background, backButton, title, rightButtons, rightButtonColor} = options;
    return (
        <header className="top-bar" style={{background: cssColor(background?.color)}}>
            {onBack && backButton?.visible !== false && (
                <button
                    className="plain-button back-button"
                    aria-label={backButton?.accessibilityLabel ?? SYSTEM_TEXTS.back}
                    style={{color: cssColor(backButton?.color)}}
                    onClick={onBack}>
                    <Glyph name="arrow-left" />
                </button>
            )}
            {title?.text && (
                <h1 style={{color: cssColor(title.color), fontFamily: title.fontFamily, fontSize: title.fontSize}}>
                    {title.text}
                </h1>
            )}
            {rightButtons?.map(({id, text, accessibilityLabel, enabled, color, fontFamily, fontSize}) => (
                <button
                    key={id}
                    className="plain-button right-button"
                    aria-label={accessibilityLabel}
                    disabled={enabled === false}
                    style={{color: cssColor(color ?? rightButtonColor), fontFamily, fontSize}}
                    onClick={() => onButton(id)}>
                    {text}
                </button>
            ))}
        </header>
    );
}
