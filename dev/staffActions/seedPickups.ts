import {atItsOffset} from '../../domain/dates';
import type {Cooperative} from '../sample/cooperative';
import {NEIGHBOURS} from '../sample/people';
import type {StaffTask} from './staffTask';

interface OpenPickup {
    code: string;
    start: string;
    registration: string;
    name: string;
}

export async function handOutPickups({context, counter}: Cooperative): Promise<StaffTask[]> {
    // The counter's own list covers one day at one unit, and the panel needs them all.
    const selectOpenPickups = context.db.prepare<[], OpenPickup>(`
        SELECT pickups.code, slots.local_start AS start, members.registration, members.name
        FROM seed_pickups AS pickups
        JOIN slots ON slots.id = pickups.slot_id
        JOIN members ON members.id = pickups.member_id
        WHERE pickups.status = 'booked'
        ORDER BY slots.starts_at
    `);

    return selectOpenPickups
        .all()
        .filter(pickup => !NEIGHBOURS.some(neighbour => neighbour.registration === pickup.registration))
        .map(({code, start, name}) => ({
            id: `hand-out-${code}`,
            title: `Pickup ${code}`,
            detail: `${atItsOffset(start).toFormat('ccc d LLL, HH:mm')} · ${name}`,
            button: 'Hand out',
            run: () => counter.post(`/admin/seed-pickups/${code}/hand-out`, {}),
        }));
}
