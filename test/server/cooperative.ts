import {openDatabase} from '../../server/database/openDatabase';
import {createServer} from '../../server/createServer';
import {staffKeys} from '../../server/features/staff/staffKeys';
import {readSettings} from '../../server/settings';
import {clientOf} from './client';

/** A Thursday morning. */
export const START = '2027-01-07T09:00:00-03:00';

/** The real server on an empty database of its own, with a clock that moves only when told to. */
export function newCooperative({now = START, environment = {}, log = undefined} = {}) {
    let time = Date.parse(now);
    const settings = readSettings({
        DATABASE_PATH: ':memory:',
        SERVER_SECRET: 'a secret that only the tests ever use',
        LOG_LEVEL: 'silent',
        ...environment,
    });
    const context = {db: openDatabase(settings.DATABASE_PATH), clock: () => time, settings};
    const app = createServer(context, log);
    const officeKey = staffKeys(context).add({name: 'office', role: 'office'});
    const counterKey = staffKeys(context).add({name: 'counter', role: 'counter'});

    return {
        ...context,
        app,
        anonymous: clientOf(app, () => null),
        office: clientOf(app, () => officeKey),
        counter: clientOf(app, () => counterKey),
        advance(milliseconds) {
            time += milliseconds;
        },
        setTime(instant) {
            time = Date.parse(instant);
        },
    };
}
