import {act} from '@testing-library/react-native';
import {phoneWithMoney} from '../../../test/app/money';
import {settle} from '../../../test/app/settle';
import {choose, openTab, pullToRefresh, tap, visible} from '../../../test/app/user';
import {addGrant, revokeGrant} from '../../../test/server/grants';
import {newFinances} from '../../../test/server/money';

describe('the tab', () => {
    test('shows the available balance, and what a pending transfer holds', async () => {
        const phone = await phoneWithMoney();
        await phone.addTransfer({amountCents: 600_00});
        await phone.launchSignedIn();

        await openTab('Financial');

        expect(visible().getByText('R$ 400.00')).toBeOnTheScreen();
        expect(visible().getByText('R$ 600.00 held for a pending transfer')).toBeOnTheScreen();
    });

    test('offers Retry for a balance that could not be loaded', async () => {
        const phone = await phoneWithMoney();
        phone.server.setFault({kind: 'down'});
        await phone.launchSignedIn();
        await openTab('Financial');
        phone.server.setFault(null);

        await tap('Retry');

        expect(visible().getByText('R$ 1,000.00')).toBeOnTheScreen();
    });
});

describe('the statement', () => {
    async function pickDate(field, date) {
        await tap(field);
        await act(async () => visible().getByTestId('date-picker').props.onPick(date));
        await settle();
    }

    test('shows a new debit and the balance after it when pulled', async () => {
        const phone = await phoneWithMoney();
        await phone.launchAt('Statement');
        await phone.importEntries({description: 'Storage fee', amount: '-140,40'});

        await pullToRefresh();

        expect(visible().getByText('Balance R$ 859.60')).toBeOnTheScreen();
    });

    test('reaches back 90 days', async () => {
        const phone = await phoneWithMoney();
        await phone.importEntries({description: 'Oat sale', date: '2026-10-10'});
        await phone.launchAt('Statement');

        await choose('90 days');

        expect(visible().getByText('Oat sale')).toBeOnTheScreen();
    });

    test('takes the start along when the end is picked before it', async () => {
        const phone = await phoneWithMoney();
        await phone.importEntries({description: 'Corn sale', date: '2026-03-10'});
        await phone.launchAt('Statement');
        await choose('Choose dates');

        await pickDate(/^To:/, '2026-03-10');

        expect(visible().getByRole('button', {name: 'From: 10 Mar 2026'})).toBeOnTheScreen();
        expect(visible().getByText('Corn sale')).toBeOnTheScreen();
    });
});

describe("a holder's statement", () => {
    async function phoneAtHoldersStatement() {
        const phone = await phoneWithMoney();
        const {member: holder, importEntries} = newFinances(phone.cooperative, {name: 'Otto Kruger'});
        await importEntries({description: 'Barley sale'});
        addGrant(phone.cooperative, holder, phone.member, ['statement']);
        await phone.launchAt('Statement');
        await tap('My account');
        await choose(/Otto/);
        return {phone, holder};
    }

    test('shows without being saved on the phone', async () => {
        const {phone} = await phoneAtHoldersStatement();

        expect(visible().getByText('Barley sale')).toBeOnTheScreen();
        expect([...phone.storage.values()].join()).not.toContain('Barley sale');
    });

    test('is gone on the first refresh after the grant is revoked', async () => {
        const {phone, holder} = await phoneAtHoldersStatement();
        revokeGrant(phone.cooperative, holder, phone.member);

        await pullToRefresh();

        expect(visible().queryByText('Barley sale')).toBeNull();
    });
});

describe('commitments', () => {
    test('come with the overdue ones first', async () => {
        const phone = await phoneWithMoney();
        await phone.importCommitments({due_date: '2027-01-15'}, {due_date: '2027-01-04'});

        await phone.launchAt('Commitments');

        const [first, second] = visible().getAllByRole('heading');
        expect(first).toHaveTextContent('Overdue');
        expect(second).toHaveTextContent('Upcoming');
    });

    test('can be kept to those to receive', async () => {
        const phone = await phoneWithMoney();
        await phone.importCommitments({description: 'Fertiliser'}, {description: 'Soybean sale', kind: 'receivable'});
        await phone.launchAt('Commitments');

        await choose('To receive');

        expect(visible().getByText('Soybean sale')).toBeOnTheScreen();
        expect(visible().queryByText('Fertiliser')).toBeNull();
    });
});

test('each reservation reads in its own unit', async () => {
    const phone = await phoneWithMoney();
    await phone.importReservations({quantity: '5000', unit: 'R$'}, {unit: 'sc'}, {unit: 'doses'});

    await phone.launchAt('Reservations');

    expect(visible().getByText('R$ 5,000.00')).toBeOnTheScreen();
    expect(visible().getByText('12 bags')).toBeOnTheScreen();
    expect(visible().getByText('12 doses')).toBeOnTheScreen();
});
