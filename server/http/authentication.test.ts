import {newCooperative} from '../../test/server/cooperative';
import {addMember} from '../../test/server/members';
import {allRoutes} from '../routes';

/** The paths of the routes that do not turn this caller away with a 401 or 403. */
async function pathsOpenTo(cooperative, caller, routeFilter = route => route.kind !== 'public') {
    const paths = [];
    for (const {method, path} of allRoutes(cooperative).filter(routeFilter)) {
        const reply = await caller[method](path.replace(/:\w+/g, '1'));
        if (![401, 403].includes(reply.status)) {
            paths.push(path);
        }
    }
    return paths.sort();
}

test('only signing in, the support channels and the health check need no token', async () => {
    const cooperative = newCooperative();

    const paths = await pathsOpenTo(cooperative, cooperative.anonymous, () => true);

    expect(paths).toEqual([
        '/auth/2fa',
        '/auth/2fa/enroll',
        '/auth/activate',
        '/auth/login',
        '/auth/logout',
        '/auth/refresh',
        '/health',
        '/support-channels',
    ]);
});

test('a member’s token opens no staff route', async () => {
    const cooperative = newCooperative();

    const paths = await pathsOpenTo(cooperative, addMember(cooperative));

    expect(paths.filter(path => path.startsWith('/admin/'))).toEqual([]);
});

test('an office key opens no member’s route', async () => {
    const cooperative = newCooperative();

    const paths = await pathsOpenTo(cooperative, cooperative.office);

    expect(paths.filter(path => !path.startsWith('/admin/'))).toEqual([]);
});

test('a counter key opens the seed pickups and nothing else', async () => {
    const cooperative = newCooperative();

    const paths = await pathsOpenTo(cooperative, cooperative.counter);

    expect(paths).toContain('/admin/seed-pickups');
    expect(paths.filter(path => !path.startsWith('/admin/seed-pickups'))).toEqual([]);
});
