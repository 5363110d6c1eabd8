import {useCallback, useEffect, useState} from 'react';
import {SECOND} from '../../domain/dates';
import {type PanelState, panelStateSchema} from '../server/panelState';

type Command = 'server-mode' | 'staff-task' | 'start-over';

interface DevServer {
    /** Null until the first answer. */
    state: PanelState | null;
    problem: string | null;
    send(command: Command, body?: object): Promise<void>;
}

async function call(path: string, request?: RequestInit): Promise<Response> {
    const reply = await fetch(`/dev/${path}`, request).catch(() => {
        throw new Error('The dev server does not answer. Is "npm run dev" still running?');
    });
    if (!reply.ok) {
        throw new Error(await reply.text());
    }
    return reply;
}

function problemOf(work: Promise<unknown>): Promise<string | null> {
    return work.then(
        () => null,
        (error: Error) => error.message,
    );
}

export function useDevServer(): DevServer {
    const [state, setState] = useState<PanelState | null>(null);
    const [loadProblem, setLoadProblem] = useState<string | null>(null);
    const [commandProblem, setCommandProblem] = useState<string | null>(null);

    const load = useCallback(async () => {
        const loading = call('panel').then(async reply => setState(panelStateSchema.parse(await reply.json())));
        setLoadProblem(await problemOf(loading));
    }, []);

    useEffect(() => {
        load();
        const timer = setInterval(load, SECOND);
        return () => clearInterval(timer);
    }, [load]);

    async function send(command: Command, body: object = {}): Promise<void> {
        const request = {method: 'POST', headers: {'Content-Type': 'application/json'}, body: JSON.stringify(body)};
        setCommandProblem(await problemOf(call(command, request)));
        await load();
    }

    return {state, problem: loadProblem ?? commandProblem, send};
}
