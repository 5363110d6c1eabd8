import {HOUR} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addBalance, handOut, importBalance, memberWithSeed, SOY} from '../../../test/server/seeds';

describe('the list of balances', () => {
    test('has every figure of a product', async () => {
        const member = memberWithSeed(newCooperative());
        await member.addPickup({quantity: 10});
        await member.addPickup({quantity: 5});

        expect(await member.balance()).toEqual({
            productCode: SOY,
            product: 'Soybean TX 6410',
            isSeed: true,
            unit: 'bag',
            contracted: 100,
            withdrawn: 60,
            remaining: 40,
            booked: 15,
            freeToBook: 25,
        });
    });

    test("holds nothing of another member's", async () => {
        const cooperative = newCooperative();
        memberWithSeed(cooperative);

        const reply = await addMember(cooperative).get('/balances');

        expect(reply.body).toEqual({items: []});
    });

    test("does not count another member's pickups of the same seed", async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);

        await memberWithSeed(cooperative).addPickup();

        expect(await member.balance()).toMatchObject({booked: 0, freeToBook: 40});
    });

    test('leaves exactly 0.2 t of 0.3 t once 0.1 t is booked', async () => {
        const member = memberWithSeed(newCooperative(), {unit: 't', remaining: 0.3});

        await member.addPickup({quantity: 0.1});

        expect((await member.balance()).freeToBook).toBe(0.2);
    });
});

describe("a product's withdrawals", () => {
    const path = `/balances/${SOY}/withdrawals`;

    test('come newest first, and add up to the withdrawn figure with what left otherwise', async () => {
        const cooperative = newCooperative({now: '2027-01-07T12:00:00Z'});
        const member = memberWithSeed(cooperative);
        const first = await member.addPickup({quantity: 10});
        const second = await member.addPickup({quantity: 20});
        await handOut(cooperative, first);
        cooperative.advance(HOUR);
        await handOut(cooperative, second, 18);

        const reply = await member.get(path);

        expect(reply.body).toEqual({
            items: [
                {pickupId: second.id, code: second.code, handedOutAt: '2027-01-07T13:00:00.000Z', quantity: 18},
                {pickupId: first.id, code: first.code, handedOutAt: '2027-01-07T12:00:00.000Z', quantity: 10},
            ],
            other: 60,
        });
    });

    test('leave out open pickups and those where nothing left', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        await member.addPickup({quantity: 10});
        await handOut(cooperative, await member.addPickup({quantity: 10}), 0).expect(200);

        const reply = await member.get(path);

        expect(reply.body).toEqual({items: [], other: 60});
    });

    test('show a downward correction by the ERP as a negative rest', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        await handOut(cooperative, await member.addPickup({quantity: 40}));
        await importBalance(cooperative, member, {withdrawn: 35});

        const reply = await member.get(path);

        expect(reply.body).toMatchObject({items: [{quantity: 40}], other: -5});
    });

    test('never add bags to a figure that is now in kg', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        await handOut(cooperative, await member.addPickup({quantity: 40}));
        await importBalance(cooperative, member, {unit: 'kg', contracted: 4000, withdrawn: 4000});

        const reply = await member.get(path);

        expect(reply.body).toEqual({items: [], other: 4000});
    });

    test('are found for a code with a slash and a space', async () => {
        const cooperative = newCooperative();
        const member = addMember(cooperative);
        addBalance(cooperative, member, {productCode: 'SOJA 26/27'});

        const reply = await member.get(`/balances/${encodeURIComponent('SOJA 26/27')}/withdrawals`);

        expect(reply.body).toEqual({items: [], other: 60});
    });

    test('are not found for a product that only another member has', async () => {
        const cooperative = newCooperative();
        memberWithSeed(cooperative);

        const reply = await addMember(cooperative).get(path);

        expect(reply.status).toBe(404);
    });
});
