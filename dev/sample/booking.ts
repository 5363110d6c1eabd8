import type {DateTime} from 'luxon';
import {toDate} from '../../domain/dates';
import {listOf} from '../../domain/lists';
import {type NewPickup, type Pickup, pickupSchema} from '../../domain/seedPickups';
import {slotSchema, type UnitPlace} from '../../domain/units';
import type {Cooperative} from './cooperative';
import type {Person} from './people';

interface Booking extends Omit<NewPickup, 'slotId'> {
    person: Person;
    unit: UnitPlace;
    start: DateTime;
}

export async function book({office, member}: Cooperative, {person, unit, start, ...pickup}: Booking): Promise<Pickup> {
    const date = toDate(start);
    const slots = listOf(slotSchema).parse(await office.get(`/admin/units/${unit.code}/slots?from=${date}&to=${date}`));
    const slot = slots.items.find(candidate => Date.parse(candidate.start) === start.toMillis());
    if (!slot) {
        throw new Error(`${unit.name} has no slot at ${start}.`);
    }
    return pickupSchema.parse(await member(person).post('/seed-pickups', {...pickup, slotId: slot.id}));
}
