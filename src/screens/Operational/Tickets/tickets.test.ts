import {launchAt, phoneWithTickets} from '../../../../test/app/harvest';
import {newPhone} from '../../../../test/app/phone';
import {choose, openFunction, tap, visible} from '../../../../test/app/user';
import {IN_QUEUE, manyTickets} from '../../../../test/server/harvest';

const THREE_CROPS = [
    {number: '1'},
    {number: '2', product: 'Wheat'},
    {number: '3', harvest_year: 2025, date: '2026-02-20'},
];

function listed() {
    return visible()
        .queryAllByText(/^(Soybean|Wheat) · \d+$/)
        .map(title => title.props.children);
}

async function changeFilter(from, to) {
    await tap(from);
    await choose(to);
}

describe('the list', () => {
    test('opens on the latest harvest year, with its total', async () => {
        await launchAt(await phoneWithTickets(THREE_CROPS), 'Delivery tickets');

        expect(listed()).toEqual(['Wheat · 2', 'Soybean · 1']);
        expect(visible().getByText('34,560 kg')).toBeOnTheScreen();
    });

    test('can be filtered by harvest year', async () => {
        await launchAt(await phoneWithTickets(THREE_CROPS), 'Delivery tickets');

        await changeFilter('2026/27', '2025/26');

        expect(listed()).toEqual(['Soybean · 3']);
    });

    test('can be filtered by product', async () => {
        await launchAt(await phoneWithTickets(THREE_CROPS), 'Delivery tickets');

        await changeFilter('All products', 'Wheat');

        expect(listed()).toEqual(['Wheat · 2']);
    });

    test('says so when there are no tickets', async () => {
        await launchAt(await newPhone(), 'Delivery tickets');

        expect(visible().getByText('No tickets in this harvest year')).toBeOnTheScreen();
    });

    test('offers more until the last page is there', async () => {
        await launchAt(await phoneWithTickets(manyTickets(51)), 'Delivery tickets');

        await tap('Show more');

        expect(visible().queryByText('Show more')).toBeNull();
    });
});

describe('a ticket', () => {
    async function openTicket(cells) {
        await launchAt(await phoneWithTickets([cells]), 'Delivery tickets');
        await tap('Soybean · 48190');
    }

    test('explains each discount in kilograms', async () => {
        await openTicket({gross_kg: 30010, moisture_pct: '16,8', impurity_pct: '1,8'});

        expect(visible().getByText('2.8 points over 14% · 4.2% of net')).toBeOnTheScreen();
        expect(visible().getByText('−756 kg')).toBeOnTheScreen();
        expect(visible().getByText('−144 kg')).toBeOnTheScreen();
    });

    test('names its unit and plate', async () => {
        await openTicket({plate: 'AXK4C71'});

        expect(visible().getByText('Central warehouse')).toBeOnTheScreen();
        expect(visible().getByText('AXK4C71')).toBeOnTheScreen();
    });

    test.each([
        ['Waiting for the sample', IN_QUEUE],
        ['Waiting for the loaded weight', {load_status: 'sampling', gross_kg: '', tare_kg: ''}],
        ['Waiting for the empty weight', {load_status: 'weighing', tare_kg: ''}],
        ['Not recorded', {load_status: 'closed', moisture_pct: ''}],
    ])('says "%s" in place of its adjusted weight', async (text, cells) => {
        await openTicket(cells);

        expect(visible().getAllByText(/^(Waiting for|Not recorded)/)[0]).toHaveTextContent(text);
    });
});

describe('after a cold start with no signal', () => {
    async function reopenOffline() {
        const phone = await phoneWithTickets(THREE_CROPS);
        await launchAt(phone, 'Delivery tickets');
        await phone.setOnline(false);
        await phone.launch();
        await openFunction('Operational', 'Delivery tickets');
    }

    test('a saved ticket opens, with its time', async () => {
        await reopenOffline();

        await tap('Wheat · 2');

        expect(visible().getByText('17,280 kg')).toBeOnTheScreen();
        expect(visible().getByText(/^No connection · as of .*\d\d:\d\d$/)).toBeOnTheScreen();
    });

    test('the saved tickets can be filtered by product', async () => {
        await reopenOffline();

        await changeFilter('All products', 'Wheat');

        expect(listed()).toEqual(['Wheat · 2']);
        expect(visible().getByText('1 ticket')).toBeOnTheScreen();
    });

    test('a harvest year that is not saved does not pass for an empty one', async () => {
        await reopenOffline();

        await changeFilter('2026/27', '2025/26');

        expect(visible().getByText('Nothing saved on this phone')).toBeOnTheScreen();
    });
});
