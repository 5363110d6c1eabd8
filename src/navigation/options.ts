import {Platform} from 'react-native';
import type {Options, OptionsModalPresentationStyle, OptionsTopBarButton} from 'react-native-navigation';
import type {Texts} from '../locales/texts';
import {type ColorName, DARK_COLORS, FONTS, LIGHT_COLORS} from '../styles/theme';

export const CLOSE_BUTTON = 'close';

/** The id under which the navigation library reports Android's back button. */
export const HARDWARE_BACK_BUTTON = 'RNN.hardwareBackButton';

export const NO_TOP_BAR_OPTIONS: Options = {
    topBar: {visible: false},
    statusBar: {drawBehind: true, backgroundColor: 'transparent'},
};

/** Android's back button leads to Home before it leaves the app. The tabs do not look for this among the defaults. */
export const TAB_BAR_OPTIONS: Options = {hardwareBackButton: {bottomTabsOnPress: 'first'}};

const ANDROID_8 = 26;
const HAS_ONLY_WHITE_SYSTEM_BUTTONS = Platform.OS === 'android' && Platform.Version < ANDROID_8;

function themed(color: ColorName): {light: string; dark: string} {
    return {light: LIGHT_COLORS[color], dark: DARK_COLORS[color]};
}

export function topBarButton(id: string, text: string): OptionsTopBarButton {
    return {id, text, color: themed('primary'), fontFamily: FONTS.semiBold, fontSize: 16, allCaps: false};
}

/** Android takes a changed badge's colour from the change itself, not from the defaults. */
export function badgeOptions(badge: string): Options {
    return {bottomTab: {badge, badgeColor: themed('badge')}};
}

/** What does not follow the theme by itself: the status bar's icons, and the bars that iOS paints into an image. */
export function themeOptions(isDark: boolean, hasBand = false): Options {
    const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
    return {
        statusBar: {style: isDark || hasBand ? 'light' : 'dark'},
        topBar: {background: {color: colors.background}},
        bottomTabs: {backgroundColor: colors.surface},
    };
}

/** How the native bars look on every screen. */
export function appWideOptions(texts: Texts, modalPresentationStyle?: OptionsModalPresentationStyle): Options {
    return {
        modalPresentationStyle,
        layout: {
            orientation: ['portrait'],
            backgroundColor: themed('background'),
            componentBackgroundColor: themed('background'),
        },
        statusBar: {backgroundColor: themed('background')},
        navigationBar: {backgroundColor: HAS_ONLY_WHITE_SYSTEM_BUTTONS ? DARK_COLORS.surface : themed('surface')},
        topBar: {
            background: {color: themed('background')},
            elevation: 0,
            noBorder: true,
            title: {color: themed('text'), fontFamily: FONTS.bold, fontSize: 19},
            backButton: {color: themed('text'), showTitle: false, accessibilityLabel: texts.common.back},
        },
        bottomTabs: {
            backgroundColor: themed('surface'),
            drawBehind: false,
            tabsAttachMode: 'afterInitialTab',
            titleDisplayMode: 'alwaysShow',
        },
        bottomTab: {
            badgeColor: themed('badge'),
            fontFamily: FONTS.medium,
            fontSize: 12,
            selectedFontSize: 12,
            iconColor: themed('muted'),
            textColor: themed('muted'),
            selectedIconColor: themed('primary'),
            selectedTextColor: themed('primary'),
        },
        // A modal closes only through its screen, which can then ask about what was typed.
        hardwareBackButton: {dismissModalOnPress: false},
    };
}
