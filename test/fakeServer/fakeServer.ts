import {once} from 'node:events';
import express from 'express';
import {faultSwitches} from './faults';

/** A cooperative's real server on a free port, behind the fault switches. It notes each request that it gets. */
export async function startFakeServer(cooperative) {
    const faults = faultSwitches();
    const requests = [];
    const faultsToCome = new Map();
    const noteRequest = (request, _response, next) => {
        const line = `${request.method} ${request.path}`;
        requests.push(line);
        next();
        if (faultsToCome.has(line)) {
            faults.set(faultsToCome.get(line));
        }
    };
    const listener = express().use(noteRequest, faults.middleware, cooperative.app).listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `http://127.0.0.1:${listener.address().port}`,
        requests,
        setFault: faults.set,
        /** Lets one request through, such as `POST /seed-pickups`, and fails from then on. */
        setFaultAfter: (line, fault) => faultsToCome.set(line, fault),
        close() {
            listener.closeAllConnections();
            listener.close();
        },
    };
}
