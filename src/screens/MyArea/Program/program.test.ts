import {newPhone} from '../../../../test/app/phone';
import {openFunction, tap, visible} from '../../../../test/app/user';

const JOINING = {title: 'How to join', body: 'Bring your <soil> analysis.'};

test('until staff write the page, Program info says that there is none', async () => {
    const phone = await newPhone();
    await phone.launchSignedIn();

    await openFunction('My Area', 'Program info');

    expect(visible().getByText('No program published yet')).toBeOnTheScreen();
});

test('an announcement about the program opens the page as staff wrote it', async () => {
    const phone = await newPhone();
    const {office} = phone.cooperative;
    await office.put('/admin/program', {title: 'Living Soil', sections: [JOINING]});
    await office.post('/admin/notifications', {
        title: 'Join now',
        body: 'It is free.',
        link: 'program',
        everyone: true,
    });
    await phone.launchSignedIn();
    await openFunction('My Area', 'Notifications');

    await tap('Join now');

    expect(visible().getByText(JOINING.body)).toBeOnTheScreen();
});
