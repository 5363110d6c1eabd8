import {addGrant} from '../server/grants';
import {importTickets} from '../server/harvest';
import {addAccount} from '../server/accounts';
import {addUnit} from '../server/seeds';
import {newPhone} from './phone';
import {openFunction, tap} from './user';

/** A phone whose member has those tickets, by default the closed soybean load 48190. */
export async function phoneWithTickets(lines = [{}]) {
    const phone = await newPhone();
    addUnit(phone.cooperative);
    await importTickets(phone.cooperative, phone.member, lines).expect(200);
    return phone;
}

/** Adds Otto, who has the corn load 70001 and shares nothing yet. */
export async function addRelative({cooperative}) {
    const relative = addAccount(cooperative, {name: 'Otto Kruger'});
    await importTickets(cooperative, relative, [{number: '70001', product: 'Corn'}]).expect(200);
    return relative;
}

export async function launchAt(phone, title) {
    await phone.launchSignedIn();
    await openFunction('Operational', title);
}

export function toggleFamilyGroup() {
    return tap('Family group', {role: 'switch'});
}

/** A phone that shows its member's load beside Otto's. */
export async function phoneAtFamilyLoads() {
    const phone = await phoneWithTickets();
    const relative = await addRelative(phone);
    addGrant(phone.cooperative, relative, phone.member, ['harvest_loads']);
    await launchAt(phone, 'Harvest reception');
    await toggleFamilyGroup();
    return {...phone, relative};
}
