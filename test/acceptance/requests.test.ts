import {openFundForm, openUpdateForm, phoneReadyToAsk, reviewFundRequest} from '../app/requests';
import {goBack, tap, type, visible} from '../app/user';
import {ON_FILE} from '../server/requests';

describe('acceptance check 11', () => {
    test('a fund request of 0 gets a validation error, and nothing is sent', async () => {
        const phone = await phoneReadyToAsk();
        await phone.launchSignedIn();
        await openFundForm();

        await reviewFundRequest({amount: '0'});

        expect(visible().getByRole('alert')).toHaveTextContent('Enter more than zero');
        expect(await phone.member.list('/fund-requests')).toEqual([]);
    });
});

describe('acceptance check 12', () => {
    test('the profile still shows the old phone while its update is pending', async () => {
        const phone = await phoneReadyToAsk();
        await phone.launchSignedIn();
        await openUpdateForm();
        await type('Phone', '42 99912 3456');
        await tap('Review');
        await tap('Send request');
        await tap('Done');
        await goBack();

        await tap(/Profile/);

        expect(visible().getByText(ON_FILE.phone)).toBeOnTheScreen();
        expect(visible().getByText('Update pending')).toBeOnTheScreen();
    });
});
