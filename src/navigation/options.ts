import type {Options, OptionsTopBarButton} from 'react-native-navigation';
import type {Texts} from '../locales/texts';
import {type ColorName, DARK_COLORS, FONTS, LIGHT_COLORS} from '../styles/theme';

export const CLOSE_BUTTON = 'close';

/** The id under which the navigation library reports Android's back button. */
export const HARDWARE_BACK_BUTTON = 'RNN.hardwareBackButton';

function themed(color: ColorName): {light: string; dark: string} {
    return {light: LIGHT_COLORS[color], dark: DARK_COLORS[color]};
}

export function topBarButton(id: string, text: string): OptionsTopBarButton {
    return {id, text, color: themed('primary'), fontFamily: FONTS.semiBold, fontSize: 16, allCaps: false};
}

/** How the native bars look on every screen. */
export function appWideOptions(texts: Texts): Options {
    return {
        layout: {
            orientation: ['portrait'],
            backgroundColor: themed('background'),
            componentBackgroundColor: themed('background'),
        },
        statusBar: {backgroundColor: 'transparent'},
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
        modal: {swipeToDismiss: false},
        hardwareBackButton: {dismissModalOnPress: false, bottomTabsOnPress: 'first'},
    };
}
