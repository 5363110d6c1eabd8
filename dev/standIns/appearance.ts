import {phoneSettings} from '../phoneSettings';

// The phone's dark setting. react-native-web reads it from a media query as it loads, so this file is imported first.
// The iframe's `color-scheme` would not do: a browser that emulates a scheme, as an automated one does, ignores it.

const DARK_QUERY = '(prefers-color-scheme: dark)';

const matchBrowserMedia = window.matchMedia.bind(window);
const darkSetting = Object.defineProperty(matchBrowserMedia('all'), 'matches', {get: () => phoneSettings().dark});

function applyDarkSetting(): void {
    const {matches} = darkSetting;
    document.documentElement.style.colorScheme = matches ? 'dark' : 'light';
    darkSetting.dispatchEvent(new MediaQueryListEvent('change', {matches}));
}

window.matchMedia = query => (query === DARK_QUERY ? darkSetting : matchBrowserMedia(query));
window.addEventListener('storage', applyDarkSetting);
applyDarkSetting();
