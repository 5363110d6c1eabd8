import {act} from '@testing-library/react-native';
import {pressBackButton} from '../../../../test/app/backButton';
import {newPhone} from '../../../../test/app/phone';
import {openFunction, tap, visible} from '../../../../test/app/user';

const RESEARCH = {title: 'Research results', url: 'https://research.example/'};
const TRIALS = {title: 'Soybean trials', url: 'https://trials.example/soybean', canGoBack: true};

async function openPlatform() {
    const phone = await newPhone();
    await phone.cooperative.office.put('/admin/links/research', RESEARCH).expect(200);
    await phone.launchSignedIn();
    await openFunction('Operational', 'External content');
    await tap(RESEARCH.title);
    return phone;
}

function webPage() {
    return visible().getByTestId('web-page').props;
}

test('with no links, External content says so', async () => {
    const phone = await newPhone();
    await phone.launchSignedIn();

    await openFunction('Operational', 'External content');

    expect(visible().getByText('No platforms yet')).toBeOnTheScreen();
});

test("a platform is given its address, and nothing of the member's", async () => {
    await openPlatform();

    const {url, ...rest} = webPage();

    expect(url).toBe(RESEARCH.url);
    expect(Object.keys(rest).filter(name => rest[name] && !name.startsWith('on'))).toEqual(['testID']);
});

test('progress shows until the page has loaded', async () => {
    await openPlatform();

    await act(async () => webPage().onProgress(0.4));
    expect(visible().getByRole('progressbar')).toHaveAccessibilityValue({now: 40});

    await act(async () => webPage().onProgress(1));
    expect(visible().queryByRole('progressbar')).toBeNull();
});

test('the title and the site follow the page on show', async () => {
    await openPlatform();

    await act(async () => webPage().onNavigate(TRIALS));

    expect(visible().getByText('Soybean trials')).toBeOnTheScreen();
    expect(visible().getByText('trials.example')).toBeOnTheScreen();
});

test('Retry loads the last page that was reached', async () => {
    await openPlatform();
    await act(async () => webPage().onNavigate(TRIALS));
    await act(async () => webPage().onError());

    await tap('Retry');

    expect(webPage().url).toBe(TRIALS.url);
});

test('"Open in browser" hands over the last https address', async () => {
    const phone = await openPlatform();
    await act(async () => webPage().onNavigate(TRIALS));
    await act(async () => webPage().onNavigate({...TRIALS, url: 'about:blank'}));

    await tap('Open in browser');

    expect(phone.services.links.open).toHaveBeenCalledWith(TRIALS.url);
});

test('on a phone with no browser, the address can be copied', async () => {
    const phone = await openPlatform();
    phone.services.links.open.mockResolvedValue(false);
    await tap('Open in browser');

    await tap('Copy address');

    expect(phone.services.sharing.copyText).toHaveBeenCalledWith(RESEARCH.url);
});

test('Close returns to the tiles', async () => {
    await openPlatform();

    await tap('Close');

    expect(visible().getByRole('button', {name: RESEARCH.title})).toBeOnTheScreen();
});

describe("Android's back button", () => {
    test('goes back a page, and leaves the browser open', async () => {
        const phone = await openPlatform();
        await act(async () => webPage().onNavigate(TRIALS));

        await pressBackButton();

        expect(phone.webView.goBack).toHaveBeenCalledTimes(1);
        expect(visible().getByTestId('web-page')).toBeOnTheScreen();
    });

    test('closes the browser on its first page', async () => {
        await openPlatform();

        await pressBackButton();

        expect(visible().getByRole('button', {name: RESEARCH.title})).toBeOnTheScreen();
    });
});
