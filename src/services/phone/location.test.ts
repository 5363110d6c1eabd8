import {PermissionsAndroid, Platform, Settings} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {location} from './location';

jest.mock('react-native', () => ({Platform: {}, PermissionsAndroid: {}, Settings: {}}));
jest.mock('react-native-geolocation-service', () => ({}));

function memberWhoAnswers(answer, os) {
    const stored = {};
    Platform.OS = os;
    Settings.get = key => stored[key];
    Settings.set = values => Object.assign(stored, values);
    PermissionsAndroid.request = jest.fn(async () => answer);
    Geolocation.requestAuthorization = jest.fn(async () => answer);
    Geolocation.getCurrentPosition = found => found({coords: {latitude: -25.39048, longitude: -51.46541}});
}

test.each(['android', 'ios'])('a position on %s is rounded to about a kilometre', async os => {
    memberWhoAnswers('granted', os);

    expect(await location.currentPosition()).toEqual({latitude: -25.39, longitude: -51.47});
});

test.each(['android', 'ios'])('a refusal on %s gives no position', async os => {
    memberWhoAnswers('denied', os);

    expect(await location.currentPosition()).toBeNull();
});

test('a search that times out gives no position', async () => {
    memberWhoAnswers('granted', 'android');
    Geolocation.getCurrentPosition = (_, failed) => failed({message: 'Location request timed out.'});

    expect(await location.currentPosition()).toBeNull();
});

test('checking on iOS does not put the question', async () => {
    memberWhoAnswers('granted', 'ios');

    await location.isAllowed();

    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test("once iOS has asked, checking gives the member's answer", async () => {
    memberWhoAnswers('granted', 'ios');

    await location.currentPosition();

    expect(await location.isAllowed()).toBe(true);
});
