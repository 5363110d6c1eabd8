import {launchAt, phoneAtFamilyLoads, phoneWithTickets, toggleFamilyGroup} from '../../../../test/app/harvest';
import {allowTimeToSkip, skipTime} from '../../../../test/app/timers';
import {choose, goBack, pullToRefresh, tap, visible} from '../../../../test/app/user';
import {revokeGrant} from '../../../../test/server/grants';
import {importTickets, IN_QUEUE} from '../../../../test/server/harvest';
import {addUnit} from '../../../../test/server/seeds';
import {SECOND} from '../../../../domain/dates';

const ELEVEN_KM_FROM_CENTRAL = {latitude: -25.49, longitude: -51.46};

describe('refreshing', () => {
    beforeEach(allowTimeToSkip);

    test('a load moves on by itself while the screen is in view', async () => {
        const phone = await phoneWithTickets([IN_QUEUE]);
        await launchAt(phone, 'Harvest reception');
        await importTickets(phone.cooperative, phone.member, [{load_status: 'weighing'}]);

        await skipTime(15 * SECOND);

        expect(visible().getByText('Weighing')).toBeOnTheScreen();
        expect(visible().getByLabelText('Step 3 of 5')).toBeOnTheScreen();
    });

    test('nothing is asked while another screen covers it', async () => {
        const phone = await phoneWithTickets([IN_QUEUE]);
        await launchAt(phone, 'Harvest reception');
        await tap('Soybean · 48190');
        phone.server.requests.length = 0;

        await skipTime(15 * SECOND);

        expect(phone.server.requests).not.toContain('GET /loads');
    });
});

test('coming back to the screen shows how far a load has got meanwhile', async () => {
    const phone = await phoneWithTickets([IN_QUEUE]);
    await launchAt(phone, 'Harvest reception');
    await tap('Soybean · 48190');
    await importTickets(phone.cooperative, phone.member, [{load_status: 'unloaded'}]);

    await goBack();

    expect(visible().getByText('Unloaded')).toBeOnTheScreen();
});

test('the loads can be filtered by status', async () => {
    const phone = await phoneWithTickets([{number: '1'}, {number: '2', ...IN_QUEUE}]);
    await launchAt(phone, 'Harvest reception');

    await tap('Any status');
    await choose('In queue');

    expect(visible().getByText(/^Soybean · /)).toHaveTextContent('Soybean · 2');
});

describe('Family group', () => {
    test('can be narrowed to one member', async () => {
        await phoneAtFamilyLoads();

        await tap('All members');
        await choose('Otto Kruger');

        expect(visible().getByText('Corn · 70001')).toBeOnTheScreen();
        expect(visible().queryByText('Soybean · 48190')).toBeNull();
    });

    test("switched off, leaves the member's own loads whoever was chosen", async () => {
        await phoneAtFamilyLoads();
        await tap('All members');
        await choose('Otto Kruger');

        await toggleFamilyGroup();

        expect(visible().getByText('Soybean · 48190')).toBeOnTheScreen();
        expect(visible().queryByText('Corn · 70001')).toBeNull();
    });

    test('lets go of a chosen member who has stopped sharing', async () => {
        const {cooperative, relative, member} = await phoneAtFamilyLoads();
        await tap('All members');
        await choose('Otto Kruger');
        revokeGrant(cooperative, relative, member);

        await pullToRefresh();

        expect(visible().getByText('Nobody shares loads with you')).toBeOnTheScreen();
        expect(visible().getByText('Soybean · 48190')).toBeOnTheScreen();
    });

    test("opens a family member's ticket without saving it", async () => {
        const phone = await phoneAtFamilyLoads();

        await tap('Corn · 70001');

        expect(visible().getByText('Otto Kruger')).toBeOnTheScreen();
        expect([...phone.storage.values()].join()).not.toMatch(/"70001"|Otto/);
    });

    test('takes an open ticket away at the first refresh after its grant is revoked', async () => {
        const {cooperative, relative, member} = await phoneAtFamilyLoads();
        await tap('Corn · 70001');
        revokeGrant(cooperative, relative, member);

        await pullToRefresh();

        expect(visible().queryByText('Adjusted net weight')).toBeNull();
    });
});

describe('the nearest reception unit', () => {
    test('opening the loads does not ask for the location', async () => {
        const phone = await phoneWithTickets();

        await launchAt(phone, 'Harvest reception');

        expect(phone.services.location.currentPosition).not.toHaveBeenCalled();
    });

    test('is found when the member asks for it', async () => {
        const phone = await phoneWithTickets();
        phone.services.location.currentPosition.mockResolvedValue(ELEVEN_KM_FROM_CENTRAL);
        await launchAt(phone, 'Harvest reception');

        await tap('Nearest reception unit');

        expect(visible().getByText('11 km')).toBeOnTheScreen();
    });

    test('shows under the loads once location is allowed', async () => {
        const phone = await phoneWithTickets();
        phone.services.location.isAllowed.mockResolvedValue(true);
        phone.services.location.currentPosition.mockResolvedValue(ELEVEN_KM_FROM_CENTRAL);

        await launchAt(phone, 'Harvest reception');

        expect(visible().getByText('Central warehouse · 11 km')).toBeOnTheScreen();
    });

    test('gives way to the list of units that take grain when location is denied', async () => {
        const phone = await phoneWithTickets();
        addUnit(phone.cooperative, {code: 'SHOP', name: 'Seed shop', receivesGrain: false});
        await launchAt(phone, 'Harvest reception');

        await tap('Nearest reception unit');

        expect(visible().getByText('Central warehouse')).toBeOnTheScreen();
        expect(visible().queryByText('Seed shop')).toBeNull();
    });

    test("hands a unit's place to the phone's map app", async () => {
        const phone = await phoneWithTickets();
        await launchAt(phone, 'Harvest reception');
        await tap('Nearest reception unit');

        await tap('Directions');

        expect(phone.services.links.openDirections).toHaveBeenCalledWith(
            expect.objectContaining({latitude: -25.39, longitude: -51.46}),
        );
    });
});
