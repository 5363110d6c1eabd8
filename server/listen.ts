import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {SECOND} from '../domain/dates';
import type {Settings} from './settings';

/** Longer than a proxy keeps an idle connection, or it would send a request into one that is closing. */
const KEEP_ALIVE_TIMEOUT = 125 * SECOND;

const STOP_DEADLINE = 25 * SECOND;
const IDLE_SWEEP_INTERVAL = SECOND / 10;

export async function listen(app: RequestListener, {HOST, PORT}: Pick<Settings, 'HOST' | 'PORT'>): Promise<Server> {
    const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT}, app);
    try {
        await once(server.listen(PORT, HOST), 'listening');
    } catch (cause) {
        throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}`, {cause});
    }
    return server;
}

/** Takes no more connections, and waits for the requests in flight. */
export async function stopListening(server: Server): Promise<void> {
    // `close` drops only the connections that are idle now, and would wait out the keep-alive of the others.
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL);
    const deadline = setTimeout(() => server.closeAllConnections(), STOP_DEADLINE);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
}
