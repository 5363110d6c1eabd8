import {addRelative, launchAt, phoneAtFamilyLoads, phoneWithTickets, toggleFamilyGroup} from '../app/harvest';
import {pullToRefresh, tap, visible} from '../app/user';
import {nextCodeOf} from '../server/accounts';

function grant({cooperative, member}, holder, functions) {
    const change = {relation: 'family', functions, code: nextCodeOf(cooperative, holder)};
    return holder.put(`/grants/${member.registration}`, change).expect(204);
}

describe('acceptance check 7', () => {
    test('gross 30,000, tare 12,000, moisture 16% and impurity 2% show net 18,000 and adjusted net 17,280', async () => {
        const phone = await phoneWithTickets([{gross_kg: 30000, tare_kg: 12000, moisture_pct: 16, impurity_pct: 2}]);
        await launchAt(phone, 'Delivery tickets');

        await tap('Soybean · 48190');

        expect(visible().getByText('18,000 kg')).toBeOnTheScreen();
        expect(visible().getByText('17,280 kg')).toBeOnTheScreen();
    });
});

describe('acceptance check 8', () => {
    test("once the holder grants harvest_loads, Family group shows the holder's loads", async () => {
        const phone = await phoneWithTickets();
        await grant(phone, await addRelative(phone), ['harvest_loads']);
        await launchAt(phone, 'Harvest reception');

        await toggleFamilyGroup();

        expect(visible().getByText('Corn · 70001')).toBeOnTheScreen();
    });

    test('after the holder revokes the grant, a refresh hides them', async () => {
        const phone = await phoneAtFamilyLoads();
        await grant(phone, phone.relative, []);

        await pullToRefresh();

        expect(visible().queryByText('Corn · 70001')).toBeNull();
        expect(visible().getByText('Soybean · 48190')).toBeOnTheScreen();
    });
});
