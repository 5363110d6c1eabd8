import {once} from 'node:events';
import express from 'express';
import {faultSwitches} from './faults';

/** A cooperative's real server on a free port, behind the fault switches. It notes each request that it gets. */
export async function startFakeServer(cooperative) {
    const faults = faultSwitches();
    const requests = [];
    const noteRequest = (request, _response, next) => {
        requests.push(`${request.method} ${request.path}`);
        next();
    };
    const listener = express().use(noteRequest, faults.middleware, cooperative.app).listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `http://127.0.0.1:${listener.address().port}`,
        requests,
        setFault: faults.set,
        close() {
            listener.closeAllConnections();
            listener.close();
        },
    };
}
