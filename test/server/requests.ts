import {fundPurposeQueries} from '../../server/features/fundPurposes/queries';
import {newCooperative} from './cooperative';
import {addFarm} from './farms';
import {addGrant} from './grants';
import {addMember} from './members';

export const ON_FILE = {phone: '(42) 3232-1000', email: 'helena@example.com', address: 'Linha Pinheiral, km 12'};

/** Gives the member a farm and the cooperative a purpose. Each `ask…` sends a valid request, apart from `details`. */
export function readyToAsk(cooperative, member) {
    fundPurposeQueries(cooperative).save({code: 'crop', label: 'Crop costs'});
    const farm = addFarm(cooperative, member);

    return {
        ...member,
        farm,
        askForFunds: (details = {}) =>
            member.post('/fund-requests', {
                amountCents: 250_000,
                purpose: 'crop',
                desiredDate: '2027-01-20',
                ...details,
            }),
        askForFuel: (details = {}) =>
            member.post('/fuel-requests', {
                fuelType: 'diesel_s10',
                litres: 2000,
                mode: 'delivery',
                farmId: farm.id,
                ...details,
            }),
        askForUpdate: (changes: object = {phone: '(42) 99912-3456'}) => member.post('/update-requests', {changes}),
        list: async path => (await member.get(path).expect(200)).body.items,
    };
}

export function cooperativeWithAsker(details = {}) {
    const cooperative = newCooperative();
    return {cooperative, member: readyToAsk(cooperative, addMember(cooperative, {...ON_FILE, ...details}))};
}

/** Marta Schneider may ask for funds for Helena Kruger. */
export function cooperativeWithDelegate() {
    const {cooperative, member: holder} = cooperativeWithAsker();
    const delegate = readyToAsk(cooperative, addMember(cooperative, {name: 'Marta Schneider'}));
    addGrant(cooperative, holder, delegate, ['fund_request'], 'delegate');
    return {cooperative, holder, delegate};
}

/** Takes the request at `path` through those statuses, as the office. The note goes with each move. */
export async function moveThrough(cooperative, path, statuses, staffNote?) {
    for (const status of statuses) {
        await cooperative.office.patch(`/admin${path}`, {status, staffNote}).expect(200);
    }
}
