import {addGrant, newFamily} from '../../../test/server/grants';
import {addMember} from '../../../test/server/members';
import {grantChecks} from './grantChecks';

test('a member who names themselves as the holder gets their own account', () => {
    const {cooperative, helena} = newFamily();

    expect(grantChecks(cooperative).accountFor(helena.id, helena.id, 'statement')).toBe(helena.id);
});

test('a grant works in one direction', () => {
    const {cooperative, helena, otto} = newFamily();
    addGrant(cooperative, helena, otto, ['statement']);

    expect(() => grantChecks(cooperative).accountFor(helena.id, otto.id, 'statement')).toThrow('no access');
});

test('grants do not pass on', () => {
    const {cooperative, helena, otto} = newFamily();
    const marta = addMember(cooperative);
    addGrant(cooperative, helena, otto, ['harvest_loads']);
    addGrant(cooperative, otto, marta, ['harvest_loads']);

    expect(grantChecks(cooperative).holdersOf(marta.id, 'harvest_loads')).toEqual([otto.id]);
});
