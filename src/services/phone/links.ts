import {Linking, Platform} from 'react-native';
import type {Links} from '../services';

/** Tries the link without `canOpenURL`, which on iOS and from Android 11 refuses every scheme not declared in advance. */
async function open(url: string): Promise<boolean> {
    try {
        await Linking.openURL(url);
        return true;
    } catch {
        return false;
    }
}

/** `encodeURIComponent` leaves parentheses alone, and they delimit the label of a `geo:` link. */
function encodeLabel(name: string): string {
    return encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export const links: Links = {
    open,

    openDirections({latitude, longitude, name}) {
        const point = `${latitude},${longitude}`;
        const label = encodeLabel(name);
        return open(
            Platform.OS === 'android'
                ? `geo:${point}?q=${point}(${label})`
                : `https://maps.apple.com/?ll=${point}&q=${label}`,
        );
    },
};
