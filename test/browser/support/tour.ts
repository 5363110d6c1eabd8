import {join} from 'node:path';
import type {Page, Request} from '@playwright/test';
import {LOOKS} from './looks';
import {accessibilityProblems} from './problems';
import {expect, type Fixtures, test} from './test';

const SCREENSHOTS = join(__dirname, '../../../out/screenshots');

/** Long enough for a reply to be drawn, or to lead to the next request. */
const QUIET_MILLISECONDS = 250;

interface Walker extends Fixtures {
    page: Page;
    /** Marks a screen or a state, once the server has answered. `loading` does not wait for that. */
    stop(name: string, options?: {loading: boolean}): Promise<void>;
}

/** A short walk. At each stop, `npm run screenshots` saves a picture in every look, and `npm test` runs axe in both themes. */
export function tour(subject: string, walk: (walker: Walker) => Promise<void>): void {
    for (const [lookName, look] of Object.entries(LOOKS)) {
        test.describe(() => {
            test.use({look});

            test(`${subject} ${lookName}`, async ({page, phone, server, texts}, {project}) => {
                const untilQuiet = watchRequests(page);

                const stop: Walker['stop'] = async (name, options) => {
                    await (options?.loading ? page.waitForTimeout(QUIET_MILLISECONDS) : untilQuiet());
                    if (project.name === 'screenshots') {
                        await page.screenshot({
                            path: join(SCREENSHOTS, lookName, `${name}.png`),
                            animations: 'disabled',
                        });
                    } else {
                        for (const dark of [true, false]) {
                            await phone.set({dark});
                            await untilDrawn(page);
                            const where = `labels and contrast at ${name}, ${dark ? 'dark' : 'light'}`;
                            expect.soft(await accessibilityProblems(page), where).toEqual([]);
                        }
                    }
                };

                await walk({page, phone, server, texts, stop});
            });
        });
    }
}

function untilDrawn(page: Page): Promise<unknown> {
    return page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
}

/** Answers with a function that waits until no request has been open for a moment. */
function watchRequests(page: Page): () => Promise<void> {
    const open = new Set<Request>();
    let lastActiveAt = 0;

    function end(request: Request): void {
        open.delete(request);
        lastActiveAt = performance.now();
    }
    page.on('request', request => {
        // A reload abandons the last page's requests without ending them.
        if (request.isNavigationRequest()) {
            open.clear();
        }
        open.add(request);
    });
    page.on('requestfinished', end);
    page.on('requestfailed', end);

    return async () => {
        lastActiveAt = performance.now();
        const isQuiet = () => open.size === 0 && performance.now() - lastActiveAt >= QUIET_MILLISECONDS;
        await expect.poll(isQuiet, {message: 'the server has answered', intervals: [50]}).toBe(true);
    };
}
