import {addNotification} from '../../../../test/app/notifications';
import {newPhone} from '../../../../test/app/phone';
import {goBack, openFunction, openTab, tap, visible} from '../../../../test/app/user';

async function phoneWithNotifications(...notifications) {
    const phone = await newPhone();
    notifications.forEach(notification => addNotification(phone, notification));
    await phone.launchSignedIn();
    return phone;
}

test('Home shows the unread count', async () => {
    await phoneWithNotifications({}, {});

    expect(visible().getByRole('button', {name: 'Notifications, 2 unread'})).toBeOnTheScreen();
});

test('the tab bar shows the unread count', async () => {
    await phoneWithNotifications({}, {}, {});

    await openTab('Operational');

    expect(visible().getByText('3')).toBeOnTheScreen();
});

test('opening one marks only that one read', async () => {
    await phoneWithNotifications({title: 'First'}, {title: 'Second'});
    await openFunction('My Area', 'Notifications');

    await tap('First');
    await goBack();

    expect(visible().getByText('1 new')).toBeOnTheScreen();
});

test('"Read all" clears the count', async () => {
    await phoneWithNotifications({}, {});
    await tap('Notifications, 2 unread');

    await tap('Read all');
    await goBack();

    expect(visible().getByRole('button', {name: 'Notifications, 0 unread'})).toBeOnTheScreen();
});

test.each(['a-later-feature', 'balances/12', 'https://elsewhere.example', 'seed-pickups/../../me'])(
    'the unknown link %s just shows the text',
    async link => {
        await phoneWithNotifications({title: 'News', body: 'Read me here.', link});
        await openFunction('My Area', 'Notifications');

        await tap('News');

        expect(visible().getByText('Read me here.')).toBeOnTheScreen();
    },
);

describe('with alerts denied', () => {
    async function openListWithAlertsDenied() {
        const phone = await phoneWithNotifications({});
        phone.services.alerts.askPermission.mockResolvedValue(false);
        await openFunction('My Area', 'Notifications');
        return phone;
    }

    test("a banner opens the phone's settings", async () => {
        const {services} = await openListWithAlertsDenied();

        await tap('Open settings');

        expect(services.alerts.openSettings).toHaveBeenCalled();
    });

    test('the banner goes once they are allowed', async () => {
        const phone = await openListWithAlertsDenied();

        await phone.leaveAndReturn();

        expect(visible().queryByText('Open settings')).toBeNull();
    });
});
