import type {Locator, Page} from '@playwright/test';
import {PHONE_SETTINGS_KEY, type PhoneSettings} from '../../../dev/phoneSettings';
import type {Person} from '../../../dev/sample/people';
import {memberIdOf, openSession} from '../../../dev/sample/sessions';
import {STORED_AT} from '../../../dev/standIns/storage';
import type {Look} from './looks';
import type {TestServer} from './server';

const ONBOARDING_DONE = {[STORED_AT.storage('onboardingDone')]: 'true'};

/** The app's page alone, without the panel. `page.reload()` is a cold start. */
export interface Phone {
    openFirstTime(): Promise<void>;
    openAtSignIn(): Promise<void>;
    /** Opens on Home, signed in without typing. */
    openAs(person: Person): Promise<void>;
    /** Works before the app is opened as well as after. */
    set(change: Partial<PhoneSettings>): Promise<void>;
    /** Unlike `page.getByText`, this leaves out covered screens. */
    text(text: string | RegExp): Locator;
    pullToRefresh(): Promise<void>;
}

export async function newPhone(page: Page, server: TestServer, {language, dark}: Look): Promise<Phone> {
    const {id: cooperativeId, context} = server.cooperative;
    const settings: Partial<PhoneSettings> = {};

    async function store(entries: Record<string, string>): Promise<void> {
        await page.evaluate(newEntries => {
            Object.entries(newEntries).forEach(([key, value]) => localStorage.setItem(key, value));
            // A browser sends this event only to the other pages.
            window.dispatchEvent(new Event('storage'));
        }, entries);
    }

    async function open(entries: Record<string, string>): Promise<void> {
        await store({[STORED_AT.cooperativeId]: cooperativeId, ...entries});
        await page.goto('/app.html');
        await page.getByRole('main').waitFor();
    }

    function set(change: Partial<PhoneSettings>): Promise<void> {
        return store({[PHONE_SETTINGS_KEY]: JSON.stringify(Object.assign(settings, change))});
    }

    await page.clock.setSystemTime(server.clock());
    // Any page of the app's origin gives access to its localStorage before the app has started.
    await page.goto('/dev/cooperative-id');
    await set({dark, portuguese: language === 'pt'});

    return {
        openFirstTime: () => open({}),
        openAtSignIn: () => open(ONBOARDING_DONE),
        openAs(person) {
            const {refreshToken} = openSession(context, person, language);
            const member = {id: memberIdOf(context, person), name: person.name};
            return open({...ONBOARDING_DONE, [STORED_AT.keychain('session')]: JSON.stringify({refreshToken, member})});
        },
        set,
        text: text => page.getByText(text, {exact: true}).filter({visible: true}),
        async pullToRefresh() {
            const list = page.locator('.pull').filter({visible: true});
            await list.evaluate(control => control.firstElementChild?.scroll(0, 0));
            await list.dragTo(list, {sourcePosition: {x: 8, y: 8}, targetPosition: {x: 8, y: 120}});
        },
    };
}
