import {newTimeline, on} from './timeline';

const THURSDAY_AT_SEVEN = Date.parse('2027-01-07T07:00:00-03:00');

test('events run in order of time, not of being added', async () => {
    const {at, day, play} = newTimeline(() => THURSDAY_AT_SEVEN);
    const played = [];
    at(on(day(-1), '08:00'), async () => played.push('yesterday'));
    at(on(day(-7), '08:00'), async () => played.push('last week'));

    await play();

    expect(played).toEqual(['last week', 'yesterday']);
});

test('an event of later today happens now', async () => {
    const {at, day, clock, play} = newTimeline(() => THURSDAY_AT_SEVEN);
    const times = [];
    at(on(day(0), '09:00'), async () => times.push(clock()));

    await play();

    expect(times).toEqual([THURSDAY_AT_SEVEN]);
});

test('workdays skip the weekend in both directions', () => {
    const {workday} = newTimeline(() => THURSDAY_AT_SEVEN);

    expect([workday(-4), workday(2)]).toEqual(['2027-01-01', '2027-01-11']);
});
