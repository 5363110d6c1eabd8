import {MINUTE} from '../../domain/dates';
import {addNotification} from '../../test/app/notifications';
import {newPhone} from '../../test/app/phone';
import {phoneAtPass, phoneWithSeed, startBooking} from '../../test/app/seeds';
import {allowTimeToSkip, skipTime} from '../../test/app/timers';
import {choose, tap, visible} from '../../test/app/user';
import {addSlot, handOut} from '../../test/server/seeds';

const reminderTimes = phone => [...phone.reminders.values()].map(reminder => reminder.at);

describe('notifications', () => {
    test('each one that arrives shows one alert, however often the app looks', async () => {
        const phone = await newPhone();
        addNotification(phone, {title: 'Before the launch'});
        await phone.launchSignedIn();
        addNotification(phone, {title: 'After the launch'});

        await phone.leaveAndReturn();
        await phone.leaveAndReturn();

        expect(phone.services.alerts.show.mock.calls).toMatchObject([[{title: 'After the launch'}]]);
    });

    test('the open app looks for new ones every minute', async () => {
        const phone = await newPhone();
        allowTimeToSkip();
        await phone.launchSignedIn();
        addNotification(phone, {title: 'General meeting'});

        await skipTime(MINUTE);

        expect(phone.services.alerts.show.mock.calls).toMatchObject([[{title: 'General meeting'}]]);
    });

    test('a pass on show follows what staff did', async () => {
        const phone = await phoneAtPass();
        await handOut(phone.cooperative, phone.pickup);

        await phone.leaveAndReturn();

        expect(visible().getByText('Done')).toBeOnTheScreen();
    });

    test('a tapped alert opens its record', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await phone.launchSignedIn();

        await phone.tapAlert(`seed-pickups/${pickup.id}`);

        expect(visible().getByText(pickup.code)).toBeOnTheScreen();
    });

    test('an alert tapped before Android has rebuilt the window opens once it has', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await phone.launchSignedIn();
        jest.spyOn(phone.services.navigation, 'push').mockReturnValueOnce(new Promise(() => {}));
        await phone.tapAlert(`seed-pickups/${pickup.id}`);

        await phone.rebuildWindow();

        expect(visible().getByRole('button', {name: 'Cancel pickup'})).toBeOnTheScreen();
    });

    test('an alert that has opened does not open again in a rebuilt window', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await phone.launchSignedIn();
        await phone.tapAlert(`seed-pickups/${pickup.id}`);

        await phone.rebuildWindow();

        expect(visible().getByText('Next seed pickup')).toBeOnTheScreen();
    });

    test('a tapped alert leaves an open form on top', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();

        await phone.tapAlert('notifications');

        expect(visible().getByRole('button', {name: 'Choose a time'})).toBeOnTheScreen();
    });

    test('a tapped alert with no link opens the list', async () => {
        const phone = await newPhone();
        addNotification(phone, {title: 'General meeting'});
        await phone.launchSignedIn();

        await phone.tapAlert(null);

        expect(visible().getByText('General meeting')).toBeOnTheScreen();
    });
});

describe('the pickup reminder', () => {
    test('is at 18:00 the day before, and opens the pass', async () => {
        const {reminders, pickup} = await phoneAtPass();

        expect([...reminders.values()]).toMatchObject([
            {at: Date.parse('2027-01-11T18:00:00-03:00'), link: `seed-pickups/${pickup.id}`},
        ]);
    });

    test('follows a move', async () => {
        const phone = await phoneAtPass();
        addSlot(phone.cooperative, {start: '2027-01-14T09:00:00-03:00'});

        await tap('Change time');
        await choose(/Thu 14 Jan/);
        await choose('09:00');
        await tap(/Move to/);

        expect(reminderTimes(phone)).toEqual([Date.parse('2027-01-13T18:00:00-03:00')]);
    });

    test('goes away on cancel', async () => {
        const phone = await phoneAtPass();

        await tap('Cancel pickup');

        expect(reminderTimes(phone)).toEqual([]);
    });

    test('is not set for an evening that has passed', async () => {
        const phone = await phoneAtPass({slot: {start: '2027-01-07T15:00:00-03:00'}});

        expect(reminderTimes(phone)).toEqual([]);
    });
});
