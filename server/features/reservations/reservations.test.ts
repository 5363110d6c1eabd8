import {allItems, newFinances} from '../../../test/server/money';

test('active reservations come first, and the newest first within that', async () => {
    const {importReservations, reservations} = newFinances();
    await importReservations({item: 'Urea'}, {item: 'Lime'}, {item: 'Diesel', status: 'consumed'});

    const {items} = await reservations();

    expect(items.map(reservation => reservation.item)).toEqual(['Lime', 'Urea', 'Diesel']);
});

test.each([
    ['SC', 'bag'],
    ['R$', 'BRL'],
    ['doses', 'doses'],
    ['', null],
])('the unit "%s" reads as %s', async (written, unit) => {
    const {importReservations, reservations} = newFinances();

    await importReservations({quantity: '31,5', unit: written});

    expect((await reservations()).items).toMatchObject([{quantity: 31.5, unit}]);
});

test('a file without the unit column keeps the stored unit', async () => {
    const {importReservations, reservations} = newFinances();
    await importReservations({reference: 'R1', unit: 't'});

    await importReservations({reference: 'R1', status: 'consumed'});

    expect((await reservations()).items).toMatchObject([{unit: 't', status: 'consumed'}]);
});

test('an empty unit clears the stored one', async () => {
    const {importReservations, reservations} = newFinances();
    await importReservations({reference: 'R1', unit: 't'});

    await importReservations({reference: 'R1', unit: ''});

    expect((await reservations()).items).toMatchObject([{unit: null}]);
});

test('an active reservation of 0 is not shown', async () => {
    const {importReservations, reservations} = newFinances();

    await importReservations({quantity: '0'}).expect(200);

    expect((await reservations()).items).toEqual([]);
});

test('the same file again changes nothing', async () => {
    const {importReservations} = newFinances();
    await importReservations({reference: 'R1'});

    expect((await importReservations({reference: 'R1'})).body).toEqual({rows: 1, changed: 0});
});

test('the pages hold every reservation once', async () => {
    const {importReservations, reservations} = newFinances();
    const rows = Array.from({length: 130}, (_, index) => ({
        item: `${index}`,
        status: index < 70 ? 'consumed' : 'active',
    }));
    await importReservations(...rows);

    const items = await allItems(reservations);

    expect(items).toMatchObject(rows.toReversed());
});

test("another member's reservations stay out", async () => {
    const {cooperative, reservations} = newFinances();
    await newFinances(cooperative).importReservations({});

    expect((await reservations()).items).toEqual([]);
});
