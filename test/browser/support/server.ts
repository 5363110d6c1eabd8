import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {nextCodeOf} from '../../../dev/sample/authenticator';
import type {Person} from '../../../dev/sample/people';
import {type SampleCooperative, sampleCooperative} from '../../../dev/sample/sampleCooperative';
import {previewServer} from '../../../dev/server/previewServer';
import {type Clock, SECOND} from '../../../domain/dates';
import type {Language} from '../../../domain/languages';
import type {Fault} from '../../fakeServer/faults';

/** Every test starts on this Thursday morning, and time runs on from there. */
const START = Date.parse('2027-01-07T09:41:00-03:00');

export interface TestServer {
    url: string;
    clock: Clock;
    cooperative: SampleCooperative;
    setFault(fault: Fault | null): void;
    /** Moves the server's clock, and not the phone's. */
    advance(milliseconds: number): void;
    /** The member's next unused 2FA code. With none left, the clock skips ahead to one. */
    nextCode(person: Person): string;
    close(): void;
}

export async function startServer(language: Language): Promise<TestServer> {
    let offset = START - Date.now();
    const clock = () => Date.now() + offset;
    const {app, cooperative, faults} = await previewServer(() => sampleCooperative(clock, language));
    const listener = app.use(express.static(String(process.env.BUILT_PREVIEW))).listen(0, '127.0.0.1');
    await once(listener, 'listening');

    function advance(milliseconds: number): void {
        offset += milliseconds;
    }

    function nextCode(person: Person): string {
        const next = nextCodeOf(cooperative.context, person);
        if (!next) {
            throw new Error(`${person.name} has no second factor.`);
        }
        if ('code' in next) {
            return next.code;
        }
        advance(next.waitSeconds * SECOND);
        return nextCode(person);
    }

    return {
        url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        clock,
        cooperative,
        setFault: faults.set,
        advance,
        nextCode,
        close: () => listener.close().closeAllConnections(),
    };
}
