import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {encode} from 'uqr';
import {LIGHT_COLORS} from '../styles/theme';

/** The blank margin, in modules, that scanners need. */
const QUIET_ZONE = 4;

interface QrCodeProps {
    text: string;
    label: string;
    size: number;
}

/** Dark on light in both themes, because many scanners cannot read it the other way round. */
export function QrCode({text, label, size}: QrCodeProps): ReactElement {
    const {modules, outline} = useMemo(() => {
        const code = encode(text, {ecc: 'M', border: QUIET_ZONE});
        const squares = code.data.flatMap((cells, row) =>
            cells.map((isDark, column) => (isDark ? `M${column} ${row}h1v1h-1z` : '')),
        );
        return {modules: code.size, outline: squares.join('')};
    }, [text]);

    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
                <Rect width={modules} height={modules} rx={2} fill={LIGHT_COLORS.surface} />
                <Path d={outline} fill={LIGHT_COLORS.text} />
            </Svg>
        </View>
    );
}
