import {cancelledNotice, handedOutNotice, missedNotice, overBalanceNotice} from './notices';

const pickup = {
    id: 'abc',
    slot: {start: '2027-01-12T08:00:00-04:00'},
    unit: {name: 'Sorriso'},
    items: [
        {product: 'Soja TX 6410', unit: 'bag', quantity: 40, handedOut: 32},
        {product: 'Aveia', unit: 'kg', quantity: 1200.5, handedOut: 1200.5},
    ],
};

test.each([
    ['cancelled', cancelledNotice(pickup, 'Rain')],
    ['missed', missedNotice(pickup)],
    ['over the balance', overBalanceNotice(pickup)],
])("a pickup that is %s is named by the unit's own time, in both languages", (_state, notice) => {
    expect(notice.en.body).toContain('Tue 12 Jan, 08:00 (Sorriso)');
    expect(notice.pt.body).toContain('ter 12 jan, 08:00 (Sorriso)');
});

test("a cancellation ends with staff's own words", () => {
    const notice = cancelledNotice(pickup, 'Balança em manutenção');

    expect(notice.en.body).toMatch(/Reason: Balança em manutenção$/);
    expect(notice.pt.body).toMatch(/Motivo: Balança em manutenção$/);
});

test('a hand-out lists what left, and what was booked where that is more', () => {
    const notice = handedOutNotice(pickup);

    expect(notice.en.body).toBe('Handed out at Sorriso: Soja TX 6410, 32 of 40 bags; Aveia, 1,200.5 kg.');
    expect(notice.pt.body).toBe('Entregue em Sorriso: Soja TX 6410, 32 de 40 sacas; Aveia, 1.200,5 kg.');
});

test('a short hand-out says so in its title', () => {
    expect(handedOutNotice(pickup).en.title).toBe('Less collected than booked');
});
