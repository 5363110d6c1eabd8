import {newCooperative} from '../../../test/server/cooperative';
import {importSurplus} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';

async function memberWithSurplus(amounts = {Soybean: '1.200,50'}) {
    const cooperative = newCooperative();
    const member = addMember(cooperative);
    await importSurplus(cooperative, member, 2026, amounts).expect(200);
    return {cooperative, member};
}

test('a report adds up its lines, which come largest first with deductions last', async () => {
    const {member} = await memberWithSurplus({Capital: '-150', Corn: '300,10', Soybean: '1.200,50'});

    const reply = await member.get('/surplus/2026');

    expect(reply.body).toEqual({
        year: 2026,
        totalCents: 135_060,
        lines: [
            {activity: 'Soybean', cents: 120_050},
            {activity: 'Corn', cents: 30_010},
            {activity: 'Capital', cents: -15_000},
        ],
    });
});

test('the list has every year, newest first', async () => {
    const {cooperative, member} = await memberWithSurplus();
    await importSurplus(cooperative, member, 2025, {Corn: '300'});

    const reply = await member.get('/surplus');

    expect(reply.body.items).toMatchObject([
        {year: 2026, totalCents: 120_050},
        {year: 2025, totalCents: 30_000},
    ]);
});

test('a line sent again as 0 leaves the report', async () => {
    const {cooperative, member} = await memberWithSurplus({Soybean: '1200', Corn: '300'});
    await importSurplus(cooperative, member, 2026, {Corn: '0'});

    const reply = await member.get('/surplus/2026');

    expect(reply.body.lines).toEqual([{activity: 'Soybean', cents: 120_000}]);
});

test('the same file again changes nothing', async () => {
    const {cooperative, member} = await memberWithSurplus({Soybean: '1200'});

    const reply = await importSurplus(cooperative, member, 2026, {Soybean: '1200'});

    expect(reply.body).toEqual({rows: 1, changed: 0});
});

test.each(['/surplus/2026', '/surplus/2026.pdf'])('%s shows nothing of another member', async path => {
    const {cooperative} = await memberWithSurplus();

    const reply = await addMember(cooperative).get(path);

    expect(reply.status).toBe(404);
});

test.each(['/surplus/2025', '/surplus/2025.pdf'])('%s is not found when that year has no lines', async path => {
    const {member} = await memberWithSurplus();

    const reply = await member.get(path);

    expect(reply.body.error).toBe('notFound');
});

test.each(['/surplus/last', '/surplus/26.pdf', '/surplus/2026.xls'])('%s names no year', async path => {
    const {member} = await memberWithSurplus();

    const reply = await member.get(path);

    expect(reply.body.fields).toEqual({year: 'invalid'});
});
