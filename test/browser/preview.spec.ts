import {HELENA} from '../../dev/sample/people';
import {TEXTS} from '../../src/locales/texts';
import {expect, test} from './support/test';

test('the Portuguese switch restarts the app in Portuguese, still signed in', async ({page, phone}) => {
    await phone.openAs(HELENA);
    await page.goto('/');

    await page.getByRole('switch', {name: 'Portuguese'}).click();

    await expect(page.frameLocator('iframe').getByRole('tab', {name: TEXTS.pt.tabs.MyArea})).toBeVisible();
});

test('starting over gives a fresh install', async ({page, phone, texts}) => {
    await phone.openAs(HELENA);
    await page.goto('/');

    await page.getByRole('button', {name: 'Start over'}).click();

    await expect(page.frameLocator('iframe').getByRole('button', {name: texts.onboarding.skip})).toBeVisible();
});
