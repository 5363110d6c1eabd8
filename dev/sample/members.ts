import {activate} from './accounts';
import type {Cooperative} from './cooperative';
import {NEIGHBOURS, NEWCOMER, TEST_LOGINS} from './people';
import type {Timeline} from './timeline';

export function members(cooperative: Cooperative, {at, beginning}: Timeline): void {
    const rows = [...TEST_LOGINS, NEWCOMER, ...NEIGHBOURS].map(person => ({
        registration: person.registration,
        tax_id_type: person.taxIdType,
        tax_id: person.taxId,
        name: person.name,
        email: person.email ?? null,
        phone: person.phone ?? null,
        address: person.address ?? null,
    }));

    at(beginning, async () => {
        await cooperative.importRows('members', rows);
        await Promise.all(TEST_LOGINS.map(login => activate(cooperative, login)));
    });
}
