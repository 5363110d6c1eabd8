import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {cellSchemas} from './cells';

const cell = cellSchemas(newCooperative());

function problemOf(schema, text) {
    return schema.safeParse(text).error?.issues[0].message;
}

describe('text', () => {
    test('a required cell cannot be empty', () => {
        expect(problemOf(cell.text(), '')).toBe('The cell is empty.');
    });

    test('text past its limit is refused, and only its start is quoted', () => {
        expect(problemOf(cell.text(), 'a'.repeat(201))).toBe(`"${'a'.repeat(40)}…" is longer than 200 characters.`);
    });

    test('an accent saved as a separate character is joined to its letter', () => {
        expect(cell.text().parse('Joa\u0303o')).toBe('Jo\u00e3o');
    });

    test.each(['5,29982E+10', '5.29982e+10', '1E+11'])('the code %s is named as scientific notation', text => {
        expect(problemOf(cell.code, text)).toContain('scientific notation');
    });

    test('a phone in scientific notation is not kept as text', () => {
        expect(problemOf(cell.text(), '5,543E+12')).toContain('scientific notation');
    });

    test('tabs and no-break spaces become plain spaces', () => {
        expect(cell.text().parse('Ana\u00a0Maria\tLima')).toBe('Ana Maria Lima');
    });

    test('a code keeps its leading zeros', () => {
        expect(cell.code.parse('00120')).toBe('00120');
    });
});

describe('fixed lists', () => {
    test.each(['in_queue', 'IN_QUEUE', 'In Queue'])('%s is in_queue', text => {
        expect(cell.choice(['in_queue', 'closed']).parse(text)).toBe('in_queue');
    });

    test.each(['gone', 'constructor'])('%s is refused with the values allowed', text => {
        expect(problemOf(cell.choice(['open', 'paid']), text)).toBe(`"${text}" is not one of: open, paid.`);
    });

    test.each([
        ['sc', 'bag'],
        ['SACA', 'bag'],
        ['big bag', 'bigBag'],
        ['Kg', 'kg'],
    ])('the unit %s is %s', (text, unit) => {
        expect(cell.measure.parse(text)).toBe(unit);
    });

    test.each(['yes', 'TRUE', '1', 'Sim', 'S', 'VERDADEIRO'])('%s is yes', text => {
        expect(cell.yesNo.parse(text)).toBe(1);
    });

    test.each(['no', 'FALSE', '0', 'Não', 'NAO', 'n', 'FALSO'])('%s is no', text => {
        expect(cell.yesNo.parse(text)).toBe(0);
    });

    test('any other word is neither yes nor no', () => {
        expect(problemOf(cell.yesNo, 'talvez')).toBe('"talvez" is neither yes nor no.');
    });
});

describe('numbers', () => {
    test('reais become cents', () => {
        expect(cell.cents({signed: true}).parse('R$ -1.234,50')).toBe(-123_450);
    });

    test('a quantity becomes thousandths', () => {
        expect(cell.thousandths().parse('96.3')).toBe(96_300);
    });

    test.each(['16,8', '16.8%', '16,80 %'])('the percentage %s is 16.8', text => {
        expect(cell.decimal({places: 2}).parse(text)).toBe(16.8);
    });

    test('a percentage is not an amount', () => {
        expect(problemOf(cell.cents(), '16%')).toBe('"16%" is not a number.');
    });

    test('a whole number takes no fraction', () => {
        expect(problemOf(cell.whole(), '12,5')).toBe('"12,5" must be a whole number.');
    });
});

describe('registrations', () => {
    test.each(['1001', '001001', '1.001', '100-1', '1001.0', '1.001,00'])('%s names the member 1001', text => {
        const cooperative = newCooperative();
        const member = addMember(cooperative, {registration: '1001'});

        expect(cellSchemas(cooperative).memberId.parse(text)).toBe(member.id);
    });

    test('an unknown member is a problem', () => {
        expect(problemOf(cell.memberId, '77')).toBe('"77" is not the registration of a known member.');
    });

    test.each(['1001.5', '12.34', '1001.000', '-1001', '12345678901', 'Total'])('%s is not a registration', text => {
        expect(problemOf(cell.registration, text)).toContain('is not a registration');
    });
});

describe('dates and times', () => {
    test.each(['2027-01-05', '5/1/2027', '05/01/2027', '05-01-2027', '05.01.2027', '2027-01-05 00:00:00'])(
        '%s is the fifth of January',
        text => {
            expect(cell.date.parse(text)).toBe('2027-01-05');
        },
    );

    test.each(['29/02/2027', '1/25/2027', '5/1/27', '46392', '0027-01-05', '5/1/2027 or so'])('%s is no date', text => {
        expect(problemOf(cell.date, text)).toContain('is not a date such as');
    });

    test.each(['2027-01-05T11:30:00Z', '2027-01-05 07:30:00 -04:00', '2027-01-05 08:30', '5/1/2027 8:30:00'])(
        '%s is 08:30 in São Paulo',
        text => {
            expect(cell.instant.parse(text)).toBe(Date.parse('2027-01-05T08:30:00-03:00'));
        },
    );

    test("a time without an offset is in the cooperative's time zone", () => {
        const inCuiaba = cellSchemas(newCooperative({environment: {TIME_ZONE: 'America/Cuiaba'}}));

        expect(inCuiaba.instant.parse('2027-01-05 08:30')).toBe(Date.parse('2027-01-05T08:30:00-04:00'));
    });

    test('a date alone is the start of that day', () => {
        expect(cell.instant.parse('5/1/2027')).toBe(Date.parse('2027-01-05T00:00:00-03:00'));
    });

    test.each(['5/1/2027 25:00', '5/1/2027 2:30 PM'])('%s has no readable time', text => {
        expect(problemOf(cell.instant, text)).toContain('has no time such as');
    });

    test.each(['2026', '2026/27', '2026/2027'])('%s is the year 2026', text => {
        expect(cell.year.parse(text)).toBe(2026);
    });

    test.each(['26', '2026/28', '0026'])('%s is not a year', text => {
        expect(problemOf(cell.year, text)).toContain('is not a year');
    });
});

describe('optional cells', () => {
    test('an empty one is null', () => {
        expect(cell.optional(cell.whole()).parse('')).toBeNull();
    });

    test('a zero is not empty', () => {
        expect(cell.optional(cell.whole()).parse('0')).toBe(0);
    });

    test('a filled one is checked like any other', () => {
        expect(problemOf(cell.optional(cell.whole()), 'many')).toBe('"many" is not a number.');
    });
});
