import {Linking, Platform} from 'react-native';
import {links} from './links';

test('a link that an app takes answers true', async () => {
    expect(await links.open('tel:+554230000000')).toBe(true);
});

test('a link that no app takes answers false', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    expect(await links.open('otpauth://totp/Tulha')).toBe(false);
});

test.each([
    ['android', 'geo:-25.39,-51.47?q=-25.39,-51.47(Jord%C3%A3o%20%28A%26B%29)'],
    ['ios', 'https://maps.apple.com/?ll=-25.39,-51.47&q=Jord%C3%A3o%20%28A%26B%29'],
])("a unit's name stays text in the map link on %s", async (os, url) => {
    jest.replaceProperty(Platform, 'OS', os);

    await links.openDirections({latitude: -25.39, longitude: -51.47, name: 'Jordão (A&B)'});

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});
