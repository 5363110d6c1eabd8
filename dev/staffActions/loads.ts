import {toInstant} from '../../domain/dates';
import type {LoadStatus} from '../../domain/tickets';
import type {Cooperative} from '../sample/cooperative';
import type {StaffTask} from './staffTask';

/** Named as in a tickets file, apart from the last three. */
interface LoadUnderWay {
    unit_code: string;
    harvest_year: number;
    number: string;
    registration: string;
    product: string;
    arrivedAt: number;
    status: Exclude<LoadStatus, 'closed'>;
    name: string;
}

/** What the scale sends next for a load in each status. */
const NEXT_STEPS = {
    in_queue: {button: 'Sample', cells: {load_status: 'sampling', moisture_pct: 16.8, impurity_pct: 1.8}},
    sampling: {button: 'Weigh', cells: {load_status: 'weighing', gross_kg: 30_010}},
    weighing: {button: 'Unload', cells: {load_status: 'unloaded', tare_kg: 12_000}},
    unloaded: {button: 'Close', cells: {load_status: 'closed'}},
};

export async function moveLoadsOn({context, importRows}: Cooperative): Promise<StaffTask[]> {
    const selectUnderWay = context.db.prepare<[], LoadUnderWay>(`
        SELECT unit_code, harvest_year, number, registration, product, arrived_at AS arrivedAt, load_status AS status, name
        FROM tickets
        JOIN members ON members.id = tickets.member_id
        WHERE load_status <> 'closed'
        ORDER BY arrived_at
    `);

    return selectUnderWay.all().map(({arrivedAt, status, name, ...ticket}) => ({
        id: `move-load-${ticket.unit_code}-${ticket.number}`,
        title: `Load ${ticket.number}`,
        detail: `${ticket.product}, ${status.replace('_', ' ')} · ${name}`,
        button: NEXT_STEPS[status].button,
        run: () => importRows('tickets', [{...ticket, date: toInstant(arrivedAt), ...NEXT_STEPS[status].cells}]),
    }));
}
