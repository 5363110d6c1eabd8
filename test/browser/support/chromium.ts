import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
    const {CHROMIUM_PATH, PATH = ''} = process.env;
    const onPath = PROGRAMS.flatMap(program => PATH.split(delimiter).map(folder => join(folder, program)));
    return (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
}
