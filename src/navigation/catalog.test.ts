import {phoneWithMoney} from '../../test/app/money';
import {addNotification} from '../../test/app/notifications';
import {newPhone} from '../../test/app/phone';
import {phoneWithSeed} from '../../test/app/seeds';
import {tap, visible} from '../../test/app/user';
import {putArticle} from '../../test/server/market';
import {moveThrough, readyToAsk} from '../../test/server/requests';
import {handOut} from '../../test/server/seeds';
import {TEXTS} from '../locales/texts';
import {CATALOG} from './catalog';

async function openNewestNotification(phone) {
    await phone.launchSignedIn();
    await tap(/^Notifications, \d unread/);
    await tap(/^New · /);
}

test.each(CATALOG)('the link $link opens its function, and the function loads', async ({link, wording}) => {
    const phone = await newPhone();
    addNotification(phone, {link});

    await openNewestNotification(phone);

    expect(visible().getAllByText(wording(TEXTS.en).title)[0]).toBeOnTheScreen();
    expect(visible().queryByText('We could not load this')).toBeNull();
});

describe('a notification that the server wrote opens its record', () => {
    test('a pickup', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await handOut(phone.cooperative, pickup);

        await openNewestNotification(phone);

        expect(visible().getByText(pickup.code)).toBeOnTheScreen();
    });

    test('a transfer', async () => {
        const phone = await phoneWithMoney();
        const transfer = await phone.addTransfer();
        await phone.answer(transfer, {status: 'rejected'});

        await openNewestNotification(phone);

        expect(visible().getByText(transfer.receiptCode)).toBeOnTheScreen();
    });

    test.each([
        ['fund-requests', 'askForFunds', 'approved'],
        ['fuel-requests', 'askForFuel', 'scheduled'],
        ['update-requests', 'askForUpdate', 'rejected'],
    ])('one of the %s', async (queue, ask, status) => {
        const phone = await newPhone();
        const {body: request} = await readyToAsk(phone.cooperative, phone.member)[ask]();
        await moveThrough(phone.cooperative, `/${queue}/${request.id}`, [status], 'Come by on Monday');

        await openNewestNotification(phone);

        expect(visible().getByText('Come by on Monday')).toBeOnTheScreen();
    });

    test('a news article', async () => {
        const phone = await newPhone();
        const {body: article} = await putArticle(phone.cooperative, 'soy');
        const announcement = {title: 'News', body: 'Read it.', link: `market/${article.id}`, everyone: true};
        await phone.cooperative.office.post('/admin/notifications', announcement).expect(201);

        await openNewestNotification(phone);

        expect(visible().getByText('Prices rose.')).toBeOnTheScreen();
    });
});
