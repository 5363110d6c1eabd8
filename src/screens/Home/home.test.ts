import {addRelative, phoneWithTickets} from '../../../test/app/harvest';
import {tap, visible} from '../../../test/app/user';
import {addGrant} from '../../../test/server/grants';
import {importTickets, IN_QUEUE} from '../../../test/server/harvest';

test('Home counts the loads under way and says how far the furthest has got', async () => {
    const phone = await phoneWithTickets([{}, {number: '1', ...IN_QUEUE}, {number: '2', load_status: 'weighing'}]);

    await phone.launchSignedIn();

    expect(visible().getByText('2 loads at reception')).toBeOnTheScreen();
    expect(visible().getByText('Soybean · one is being weighed')).toBeOnTheScreen();
});

test('Home says nothing of loads once all are closed', async () => {
    const phone = await phoneWithTickets();

    await phone.launchSignedIn();

    expect(visible().queryByText(/at reception/)).toBeNull();
});

test("a family member's load on Home opens the reception with Family group on", async () => {
    const phone = await phoneWithTickets();
    const relative = await addRelative(phone);
    addGrant(phone.cooperative, relative, phone.member, ['harvest_loads']);
    await importTickets(phone.cooperative, relative, [{number: '7', ...IN_QUEUE}]);
    await phone.launchSignedIn();

    await tap('1 load at reception');

    expect(visible().getByText('Soybean · 7')).toBeOnTheScreen();
});
