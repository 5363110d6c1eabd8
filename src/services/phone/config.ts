import type {NativeConfig} from 'react-native-config';
import type {Config} from '../services';
import {isHttps} from './https';

const HOW_TO_SET = 'Set it in .env (see .env.dist) and rebuild the app.';

function requireHttps(name: string, url: string): void {
    if (!isHttps(url)) {
        throw new Error(`${name} must be an https address in a release build. ${HOW_TO_SET}`);
    }
}

export function readConfig(settings: NativeConfig, build: 'debug' | 'release'): Config {
    const {API_URL: apiUrl, PRIVACY_POLICY_URL: privacyPolicyUrl = ''} = settings;
    if (!apiUrl) {
        throw new Error(`API_URL is missing. ${HOW_TO_SET}`);
    }
    if (build === 'release') {
        requireHttps('API_URL', apiUrl);
        requireHttps('PRIVACY_POLICY_URL', privacyPolicyUrl);
    }
    return {apiUrl: apiUrl.replace(/\/+$/, ''), privacyPolicyUrl};
}
