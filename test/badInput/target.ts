import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {text} from 'node:stream/consumers';
import {HELENA} from '../../dev/sample/people';
import {sampleCooperative} from '../../dev/sample/sampleCooperative';
import {openSession} from '../../dev/sample/sessions';
import {createServer} from '../../server/createServer';
import {staffKeys} from '../../server/features/staff/staffKeys';
import {allRoutes} from '../../server/routes';
import {goodRequest} from './goodRequests';
import {realValues} from './realValues';
import {nameOf} from './requests';

const NOW = Date.parse('2027-01-07T09:41:00-03:00');
const HOST = '127.0.0.1';

/** The real server with the sample cooperative, called by Helena or the office, whichever a route lets in. */
export async function startTarget() {
    const sample = await sampleCooperative(() => NOW, 'en');
    const {context} = sample;
    const tokens = openSession(context, HELENA, 'en');
    const officeKey = staffKeys(context).add({name: 'tester', role: 'office'});
    const values = realValues(sample, tokens);
    const routes = allRoutes(context);
    const settings = {...context.settings, SIGN_IN_RATE_LIMIT: Number.MAX_SAFE_INTEGER};
    const listener = createServer({...context, settings}).listen(0, HOST);
    await once(listener, 'listening');

    /** Node's own client sends a broken path as it is. */
    async function exchange(route, {path, search, payload}) {
        const headers = {
            Authorization: `Bearer ${route.kind === 'staff' ? officeKey : tokens.accessToken}`,
            'Content-Type': route.columns ? 'text/csv' : 'application/json',
            'Idempotency-Key': randomUUID(),
        };
        const {port} = listener.address();
        const sent = request({host: HOST, port, method: route.method, path: `${path}?${search}`, headers});
        const [response] = await once(sent.end(payload), 'response');
        const content = await text(response);
        const isJson = response.headers['content-type']?.startsWith('application/json');
        return {status: response.statusCode, body: isJson ? JSON.parse(content) : undefined};
    }

    /** Undoes whatever the request did, so that each one meets the same cooperative and an unspent 2FA code. */
    async function send(route, message) {
        context.db.exec('BEGIN');
        try {
            return await exchange(route, message);
        } finally {
            context.db.exec('ROLLBACK');
        }
    }

    return {
        at(name) {
            const route = routes.find(candidate => nameOf(candidate) === name);
            return {route, good: goodRequest(route, values), send: message => send(route, message)};
        },
        close: () => listener.close().closeAllConnections(),
    };
}
