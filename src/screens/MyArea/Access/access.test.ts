import {waitFor} from '@testing-library/react-native';
import {newPhone} from '../../../../test/app/phone';
import {settle} from '../../../../test/app/settle';
import {choose, enterCode, openFunction, tap, type, visible} from '../../../../test/app/user';
import {nextCodeOf, repeated, WRONG_CODE} from '../../../../test/server/accounts';
import {addGrant, grantsOf} from '../../../../test/server/grants';
import {addMember} from '../../../../test/server/members';

/** Helena's phone on the screen, with the functions that she has given to Otto and received from him. */
async function phoneAtAccess({given = [], received = []} = {}) {
    const phone = await newPhone();
    const otto = addMember(phone.cooperative, {name: 'Otto Kruger'});
    addGrant(phone.cooperative, phone.member, otto, given);
    addGrant(phone.cooperative, otto, phone.member, received);
    await phone.launchSignedIn();
    await openFunction('My Area', 'Access & authorizations');
    return {...phone, otto, confirm: () => enterCode(nextCodeOf(phone.cooperative, phone.member))};
}

async function find({registration}) {
    await tap('Add');
    await type('Their registration number', registration);
    await tap('Find member');
}

function toggle(permission) {
    return tap(permission, {role: 'switch'});
}

describe('adding a person', () => {
    test('shows their short name before any access is given', async () => {
        const {otto} = await phoneAtAccess();

        await find(otto);

        expect(visible().getByText('Otto K.')).toBeOnTheScreen();
        expect((await grantsOf(otto)).received).toEqual([]);
    });

    test('ends on the list, with the relation and functions chosen', async () => {
        const {otto, confirm} = await phoneAtAccess();
        await find(otto);
        await choose('Delegate');
        await toggle('See my statement');

        await tap('Give access');
        await confirm();

        expect(visible().getByRole('button', {name: 'Otto K.'})).toHaveTextContent(/Delegate/);
        expect(visible().getByRole('switch', {checked: true})).toHaveTextContent('See my statement');
    });

    test('says beside the field that nobody has the registration', async () => {
        await phoneAtAccess();

        await find({registration: '9999'});

        expect(visible().getByRole('alert')).toHaveTextContent('No member has this registration');
    });

    test('says beside the field that the registration is the member’s own', async () => {
        const {member} = await phoneAtAccess();

        await find(member);

        expect(visible().getByRole('alert')).toHaveTextContent('This is your own registration');
    });

    test('says how long to wait after too many look-ups', async () => {
        const {member, otto} = await phoneAtAccess();
        await repeated(10, () => member.post('/member-lookups', {registration: '9999'}));

        await find(otto);

        expect(visible().getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 60 minutes.');
    });

    test('who already has access starts from what they have', async () => {
        const {otto} = await phoneAtAccess({given: ['statement']});

        await find(otto);

        expect(visible().getByText(/already has access/)).toBeOnTheScreen();
        expect(visible().getByRole('switch', {name: 'See my statement'})).toBeChecked();
    });
});

test('one code saves all of a person’s switches', async () => {
    const {otto, confirm} = await phoneAtAccess({given: ['harvest_loads']});
    await toggle('See my harvest loads');
    await toggle('See my statement');
    await toggle('Request funds for me');

    await tap('Save');
    await confirm();

    expect((await grantsOf(otto)).received).toMatchObject([{functions: ['statement', 'fund_request']}]);
});

test('a switch stays marked as not saved when the code was never accepted', async () => {
    await phoneAtAccess({given: ['harvest_loads']});
    await toggle('See my statement');
    await tap('Save');
    await enterCode(WRONG_CODE);

    await tap('Cancel');

    expect(visible().getByText('Not saved')).toBeOnTheScreen();
});

test('revoking takes the person off the list', async () => {
    const {otto, confirm} = await phoneAtAccess({given: ['harvest_loads']});

    await tap('Revoke access');
    await confirm();

    expect(visible().getByText('Only you can see your account')).toBeOnTheScreen();
    expect((await grantsOf(otto)).received).toEqual([]);
});

test('a revoked person leaves the list even when it cannot be fetched again', async () => {
    const {cooperative, member, otto, server} = await phoneAtAccess({given: ['harvest_loads']});
    await tap('Revoke access');
    await type('6-digit code', nextCodeOf(cooperative, member));
    server.setFault({kind: 'slow', milliseconds: 300});

    await tap('Verify', {settled: false});
    await waitFor(() => expect(server.requests).toContain(`PUT /grants/${otto.registration}`));
    server.setFault({kind: 'down'});
    await settle();

    expect(visible().getByText('Only you can see your account')).toBeOnTheScreen();
});

test('what others share is listed under their name', async () => {
    await phoneAtAccess({received: ['harvest_loads', 'statement']});

    expect(visible().getByText('Otto Kruger')).toBeOnTheScreen();
    expect(visible().getByText('Harvest loads · Statement')).toBeOnTheScreen();
});

test('with no signal, nothing can be saved or revoked', async () => {
    const phone = await phoneAtAccess({given: ['harvest_loads']});

    await phone.setOnline(false);

    expect(visible().getByRole('button', {name: 'No connection'})).toBeDisabled();
    expect(visible().getByRole('button', {name: 'Revoke access'})).toBeDisabled();
});
