import {test as base, expect} from '@playwright/test';
import {TEXTS, type Texts} from '../../../src/locales/texts';
import {type Look, LOOKS} from './looks';
import {newPhone, type Phone} from './phone';
import {watchConsoleErrors} from './problems';
import {startServer, type TestServer} from './server';

export interface Fixtures {
    /** The real server with a sample cooperative, on a port of this test's own. */
    server: TestServer;
    phone: Phone;
    /** The app's own, in the look's language. */
    texts: Texts;
}

export const test = base.extend<Fixtures & {look: Look}>({
    look: [LOOKS['light-en'], {option: true}],
    viewport: ({look}, provide) => provide(look.viewport),
    texts: ({look}, provide) => provide(TEXTS[look.language]),
    baseURL: ({server}, provide) => provide(server.url),
    async server({look}, provide) {
        const server = await startServer(look.language);
        await provide(server);
        server.close();
    },
    async page({page}, provide) {
        const errors = watchConsoleErrors(page);
        await provide(page);
        expect(errors, 'errors in the console').toEqual([]);
    },
    phone: async ({page, server, look}, provide) => provide(await newPhone(page, server, look)),
});

export {expect};
