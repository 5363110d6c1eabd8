import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../../styles/theme';

// Pictures keep their daylight colours in the dark theme too. Each is drawn on this canvas.
export const CANVAS = {width: 358, height: 340};

const {
    warningTint: sky,
    barAmber: amber,
    barGreen: green,
    band: darkGreen,
    surface: white,
    barGrey: grey,
} = LIGHT_COLORS;
const FAR_HILL = '#A9CFAF';

function Landscape({children}: {children: ReactElement}): ReactElement {
    return (
        <G>
            <Rect {...CANVAS} fill={sky} />
            <Circle cx={272} cy={84} r={40} fill={amber} />
            <Path d="M0 190c70-40 140-25 200-10s110 10 158-22v182H0z" fill={FAR_HILL} />
            {children}
        </G>
    );
}

export function FarmPicture(): ReactElement {
    return (
        <Landscape>
            <G>
                <Rect x={150} y={108} width={46} height={110} fill={LIGHT_COLORS.background} />
                <Path d="M150 138h46M150 164h46M150 190h46" stroke={grey} strokeWidth={2} />
                <Path d="M146 110a27 27 0 0 1 54 0z" fill={darkGreen} />
                <Path d="M58 220v-62l44-34 44 34v62z" fill={white} />
                <Path
                    d="m52 160 50-37 50 37"
                    fill="none"
                    stroke={darkGreen}
                    strokeWidth={9}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Rect x={86} y={176} width={32} height={44} rx={3} fill={amber} />
                <Path d="M0 218c120-12 240-4 358 14v108H0z" fill={green} />
                <Path
                    d="M110 234q-60 8-114 32M160 235q-90 35-148 108M206 237q-52 40-74 106M252 240q-16 50-5 103M300 244q16 50 54 92"
                    fill="none"
                    stroke={darkGreen}
                    strokeWidth={9}
                    strokeLinecap="round"
                />
            </G>
        </Landscape>
    );
}

const SEED_BAGS = [
    {x: 62, y: 172},
    {x: 114, y: 172},
    {x: 166, y: 172},
    {x: 88, y: 138},
    {x: 140, y: 138},
];

export function TruckPicture(): ReactElement {
    return (
        <Landscape>
            <G>
                <Path d="M0 232c120-10 240-8 358 2v106H0z" fill={green} />
                <Rect y={268} width={CANVAS.width} height={42} fill={LIGHT_COLORS.divider} />
                {SEED_BAGS.map(({x, y}) => (
                    <G key={`${x},${y}`}>
                        <Rect x={x} y={y} width={49} height={32} rx={11} fill={white} />
                        <Path d={`M${x + 16} ${y + 24}q0-16 17-16 0 16-17 16z`} fill={green} />
                    </G>
                ))}
                <Rect x={52} y={204} width={174} height={48} rx={6} fill={amber} />
                <Path d="M52 220h174M52 236h174" stroke={sky} strokeWidth={2} />
                <Path d="M232 252v-78q0-8 8-8h38l30 44v34q0 8-8 8z" fill={darkGreen} />
                <Path d="M244 178h28l20 30h-48z" fill={LIGHT_COLORS.infoTint} />
                {[98, 266].map(axle => (
                    <Circle
                        key={axle}
                        cx={axle}
                        cy={262}
                        r={16}
                        fill={white}
                        stroke={LIGHT_COLORS.text}
                        strokeWidth={13}
                    />
                ))}
            </G>
        </Landscape>
    );
}

const RESULTS = [
    {y: 146, tile: green, length: 150},
    {y: 198, tile: amber, length: 112},
    {y: 250, tile: LIGHT_COLORS.info, length: 132},
];

export function SearchPicture(): ReactElement {
    return (
        <G>
            <Rect {...CANVAS} fill={LIGHT_COLORS.primaryTint} />
            <Path d="M0 250c90-50 240-10 358-50v140H0z" fill={FAR_HILL} />
            <Rect x={40} y={48} width={278} height={64} rx={32} fill={white} stroke={darkGreen} strokeWidth={6} />
            <Circle cx={78} cy={77} r={12} fill="none" stroke={darkGreen} strokeWidth={6} />
            <Path d="m88 87 9 9" stroke={darkGreen} strokeWidth={6} strokeLinecap="round" />
            <Rect x={116} y={74} width={84} height={12} rx={6} fill={darkGreen} />
            <Rect x={208} y={64} width={5} height={32} rx={2} fill={amber} />
            <Rect x={56} y={130} width={246} height={172} rx={20} fill={white} />
            {RESULTS.map(({y, tile, length}) => (
                <G key={y}>
                    <Rect x={74} y={y} width={36} height={36} rx={10} fill={tile} />
                    <Rect x={124} y={y + 4} width={length} height={11} rx={5} fill={darkGreen} />
                    <Rect x={124} y={y + 23} width={80} height={8} rx={4} fill={grey} />
                </G>
            ))}
        </G>
    );
}

export function ShieldPicture(): ReactElement {
    return (
        <Landscape>
            <G>
                <Path d="M0 226c120-14 240-8 358 8v106H0z" fill={green} />
                <Path
                    d="m179 44 78 30v62c0 52-34 86-78 104-44-18-78-52-78-104V74z"
                    fill={darkGreen}
                    stroke={white}
                    strokeWidth={8}
                    strokeLinejoin="round"
                />
                <Path
                    d="m146 140 24 24 44-50"
                    fill="none"
                    stroke={amber}
                    strokeWidth={14}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                {[45, 91, 137, 183, 229, 275].map(left => (
                    <G key={left}>
                        <Rect x={left} y={264} width={38} height={48} rx={10} fill={white} />
                        <Circle cx={left + 19} cy={288} r={6} fill={darkGreen} />
                    </G>
                ))}
            </G>
        </Landscape>
    );
}
