import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../styles/theme';

const {primary, background, barAmber} = LIGHT_COLORS;

export function Logo(): ReactElement {
    return (
        <Svg width={84} height={84} viewBox="0 0 96 96">
            <Rect width={96} height={96} rx={22} fill={primary} />
            <Path d="M48 16 76 37v39a4 4 0 0 1-4 4H24a4 4 0 0 1-4-4V37z" fill={background} />
            <Path d="M48 80V58" stroke={primary} strokeWidth={4} />
            <Path d="M48 66c-11 0-17-6-17-16 11 0 17 6 17 16z" fill={primary} />
            <Path d="M47 59c0-13 7-20 19-20 0 13-7 20-19 20z" fill={barAmber} />
        </Svg>
    );
}
