import {newPhone} from '../../../../test/app/phone';
import {openFunction, tap, visible} from '../../../../test/app/user';

const EVENTS = [
    {title: 'Sprayer course', start: '2027-01-05T08:00:00-03:00'},
    {title: 'Field day', start: '2027-01-20T08:30:00-03:00'},
    {title: 'General assembly', start: '2027-02-20T09:00:00-03:00'},
];

async function openCalendar() {
    const phone = await newPhone();
    for (const [index, event] of EVENTS.entries()) {
        await phone.cooperative.office.put(`/admin/events/${index}`, {...event, place: 'Main hall'}).expect(200);
    }
    await phone.launchSignedIn();
    await openFunction('My Area', 'Calendar');
}

function listedTitles() {
    return EVENTS.map(event => event.title).filter(title => visible().queryByText(title));
}

test("the calendar opens on this month's events", async () => {
    await openCalendar();

    expect(listedTitles()).toEqual(['Sprayer course', 'Field day']);
});

test('tapping a marked day narrows the events to it', async () => {
    await openCalendar();

    await tap('Wed 20 Jan, 1 event', {role: 'checkbox'});

    expect(listedTitles()).toEqual(['Field day']);
});

test('the next month shows whole, even after a day was chosen', async () => {
    await openCalendar();
    await tap('Wed 20 Jan, 1 event', {role: 'checkbox'});

    await tap('Next month');

    expect(listedTitles()).toEqual(['General assembly']);
});

test('a month without events says so', async () => {
    await openCalendar();

    await tap('Previous month');

    expect(visible().getByText('No events in this month')).toBeOnTheScreen();
});

test('"This month" comes back from another month', async () => {
    await openCalendar();
    await tap('Next month');

    await tap('This month');

    expect(visible().getByText('January 2027')).toBeOnTheScreen();
});
