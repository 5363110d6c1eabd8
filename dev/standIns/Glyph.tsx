import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type {ReactElement} from 'react';

export function Glyph({name}: {name: keyof typeof glyphs}): ReactElement {
    return (
        <span className="glyph" aria-hidden>
            {String.fromCodePoint(glyphs[name])}
        </span>
    );
}
