import {PermissionsAndroid, Platform, Settings} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {MINUTE, SECOND} from '../../../domain/dates';
import type {Position} from '../../../domain/units';
import type {Location} from '../services';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const ASKED_ON_IOS = 'locationPermissionAsked';

/** About a kilometre, which is enough to tell the nearest unit. */
const DECIMALS_KEPT = 2;

async function askPermission(): Promise<boolean> {
    if (Platform.OS === 'android') {
        return (await PermissionsAndroid.request(COARSE_LOCATION)) === 'granted';
    }
    const answer = await Geolocation.requestAuthorization('whenInUse');
    if (answer !== 'disabled') {
        Settings.set({[ASKED_ON_IOS]: true});
    }
    return answer === 'granted';
}

function coarsen(degrees: number): number {
    return Number(degrees.toFixed(DECIMALS_KEPT));
}

function findPosition(): Promise<Position | null> {
    return new Promise(resolve => {
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({latitude: coarsen(coords.latitude), longitude: coarsen(coords.longitude)}),
            () => resolve(null),
            {
                accuracy: {android: 'balanced', ios: 'kilometer'},
                timeout: 10 * SECOND,
                maximumAge: 10 * MINUTE,
                // Makes do with the sources that are switched on, without pressing the member to switch on more.
                showLocationDialog: false,
                forceRequestLocation: true,
            },
        );
    });
}

export const location: Location = {
    async isAllowed() {
        if (Platform.OS === 'android') {
            return PermissionsAndroid.check(COARSE_LOCATION);
        }
        // The library reads iOS's answer only by asking, which shows nothing once the member has answered.
        return Boolean(Settings.get(ASKED_ON_IOS)) && askPermission();
    },

    async currentPosition() {
        return (await askPermission()) ? findPosition() : null;
    },
};
