import {createTheme} from '@rneui/themed';

export const LIGHT_COLORS = {
    background: '#F5F3EC',
    surface: '#FFFFFF',
    text: '#17211A',
    muted: '#59655C',
    divider: '#E3E0D5',
    outline: '#868F87',
    primary: '#1E5B3A',
    onPrimary: '#FFFFFF',
    primaryTint: '#E2EFE5',
    band: '#17432C',
    onBand: '#FFFFFF',
    mutedOnBand: '#C5DDCC',
    warning: '#7A4F00',
    warningTint: '#FBEFD0',
    error: '#AE2A1E',
    errorTint: '#FBE6E2',
    info: '#1C5A85',
    infoTint: '#E0EEF7',
    neutral: '#17211A',
    neutralTint: '#E3E0D5',
    barGrey: '#C4C8BD',
    barAmber: '#E3A72F',
    barGreen: '#2F8653',
    badge: '#C8372A',
    scrim: '#00000080',
};

type Palette = typeof LIGHT_COLORS;

export const DARK_COLORS: Palette = {
    background: '#101612',
    surface: '#1A231D',
    text: '#EDF1EA',
    muted: '#A3B0A5',
    divider: '#2B372E',
    outline: '#6F7D72',
    primary: '#86D3A2',
    onPrimary: '#0C2416',
    primaryTint: '#203A2A',
    band: '#173523',
    onBand: '#FFFFFF',
    mutedOnBand: '#C5DDCC',
    warning: '#F3C969',
    warningTint: '#3A2F12',
    error: '#FFA89C',
    errorTint: '#43201B',
    info: '#96CBF0',
    infoTint: '#183040',
    neutral: '#EDF1EA',
    neutralTint: '#2B372E',
    barGrey: '#4C594F',
    barAmber: '#E3A72F',
    barGreen: '#5DBB82',
    badge: '#C8372A',
    scrim: '#000000A6',
};

declare module '@rneui/themed' {
    export interface Colors extends Palette {}
}

export type ColorName = keyof Palette;

/** A colour that has a tint to sit on. */
export type Tone = 'primary' | 'warning' | 'error' | 'info' | 'neutral';

export const LIGHT_THEME = createTheme({mode: 'light', lightColors: LIGHT_COLORS});
export const DARK_THEME = createTheme({mode: 'dark', darkColors: DARK_COLORS});

export const FONTS = {
    regular: 'Figtree-Regular',
    medium: 'Figtree-Medium',
    semiBold: 'Figtree-SemiBold',
    bold: 'Figtree-Bold',
};

export const SIZES = {
    margin: 16,
    gap: 12,
    cardRadius: 16,
    buttonRadius: 14,
    fieldRadius: 12,
    control: 52,
    row: 56,
    /** The least width in which a row's title still reads well. */
    rowTitle: 112,
    touchTarget: 48,
};
