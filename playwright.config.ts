import {defineConfig} from '@playwright/test';
import {TIME_ZONE} from './dev/sample/timeline';
import {MINUTE, SECOND} from './domain/dates';
import {findChromium} from './test/browser/support/chromium';

export default defineConfig({
    testDir: 'test/browser',
    outputDir: 'out/playwright',
    globalSetup: './test/browser/support/globalSetup.ts',
    reporter: 'list',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 3 * MINUTE,
    expect: {timeout: 20 * SECOND},
    use: {
        actionTimeout: 20 * SECOND,
        screenshot: 'only-on-failure',
        timezoneId: TIME_ZONE,
        permissions: ['clipboard-read', 'clipboard-write'],
        launchOptions: {executablePath: findChromium(), args: ['--disable-background-networking', '--disable-gpu']},
    },
    projects: [
        {name: 'browser', testMatch: ['*.spec.ts', '*.tour.ts'], grepInvert: /(dark|narrow)-pt/},
        {name: 'screenshots', testMatch: '*.tour.ts', use: {deviceScaleFactor: 2}},
    ],
});
