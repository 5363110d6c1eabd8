import {nextCodeOf} from '../server/accounts';
import {financesOf, readyToTransfer} from '../server/money';
import {newPhone} from './phone';
import {enterCode, openFunction, tap, type} from './user';

/** A phone whose member has an opening balance of R$ 1,000 and one bank account. */
export async function phoneWithMoney() {
    const phone = await newPhone();
    const finances = await readyToTransfer(financesOf(phone.cooperative, phone.member));

    return {
        ...phone,
        ...finances,
        async launchAt(title) {
            await phone.launchSignedIn();
            await openFunction('Financial', title);
        },
        enterFreshCode: () => enterCode(nextCodeOf(phone.cooperative, phone.member)),
    };
}

/** The same phone, with the transfer form open. */
export async function phoneAtNewTransfer() {
    const phone = await phoneWithMoney();
    await phone.launchAt('Transfers');
    await tap('New transfer');
    return phone;
}

/** From the form to the code prompt, for R$ 100. */
export async function goOnToCode() {
    await type('Amount', '10000');
    await tap('Review');
    await tap('Confirm transfer');
}
