import {MINUTE, toInstant} from '../../domain/dates';
import {newCooperative, START} from './cooperative';
import {importFile} from './imports';
import {addMember} from './members';
import {addUnit, UNIT_CODE} from './seeds';

/** The cells of a load that has only just arrived. */
export const IN_QUEUE = {load_status: 'in_queue', gross_kg: '', tare_kg: '', moisture_pct: '', impurity_pct: ''};

/** A line of a tickets file: by default this morning's closed soybean load, 18,000 kg net and 17,280 kg adjusted. */
export function ticketLine(member, cells = {}) {
    return {
        unit_code: UNIT_CODE,
        harvest_year: 2026,
        number: '48190',
        registration: member.registration,
        product: 'Soybean',
        date: '2027-01-07 07:10',
        plate: 'BRA2E19',
        gross_kg: 30000,
        tare_kg: 12000,
        moisture_pct: 16,
        impurity_pct: 2,
        load_status: 'closed',
        ...cells,
    };
}

/** Sends a tickets file with a `ticketLine` for each entry. The unit has to exist. */
export function importTickets(cooperative, member, lines = [{}]) {
    return importFile(
        cooperative,
        'tickets',
        lines.map(cells => ticketLine(member, cells)),
    );
}

/** That many lines, numbered from 1, each a minute older than the one before. */
export function manyTickets(count) {
    return Array.from({length: count}, (_, index) => ({
        number: String(index + 1),
        date: toInstant(Date.parse(START) - index * MINUTE),
    }));
}

/** A new cooperative with a unit, and a member who has those tickets. */
export async function withTickets(lines = [{}]) {
    const {cooperative, member} = withGrower();
    await importTickets(cooperative, member, lines).expect(200);
    return {cooperative, member};
}

/** A new cooperative with a unit, and a member who has delivered nothing yet. */
export function withGrower() {
    const cooperative = newCooperative();
    addUnit(cooperative);
    return {cooperative, member: addMember(cooperative)};
}

export async function ticketsOf(member) {
    return (await member.get('/tickets').expect(200)).body.items;
}

export function numbersIn(reply) {
    return reply.body.items.map(ticket => ticket.number);
}

/** Sends a grain-stock file. A line is 30 t of the cooperative's 2026 soybean, for sale, apart from its own cells. */
export function importStock(cooperative, lines) {
    const usual = {registration: '', product: 'Soybean', harvest_year: 2026, for_sale: 'yes', tonnes: 30};
    return importFile(
        cooperative,
        'grain-stock',
        lines.map(cells => ({...usual, ...cells})),
    );
}
