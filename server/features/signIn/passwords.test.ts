import {addAccount, repeated} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {lockout} from './lockout';
import {passwords} from './passwords';

test('a right guess is refused when parallel ones set the lock while it is checked', async () => {
    const cooperative = newCooperative();
    const account = addAccount(cooperative);

    const attempt = passwords(cooperative).attempt(account.id, account.password);
    await repeated(5, () => lockout(cooperative, 'password').countWrongAttempt(account.id));

    await expect(attempt).rejects.toMatchObject({code: 'locked'});
});

test('a password that is removed while it is checked does not let anyone in', async () => {
    const cooperative = newCooperative();
    const account = addAccount(cooperative);

    const attempt = passwords(cooperative).attempt(account.id, account.password);
    passwords(cooperative).remove(account.id);

    expect(await attempt).toBe(false);
});
