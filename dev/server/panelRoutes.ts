import express, {type ErrorRequestHandler, Router} from 'express';
import {z} from 'zod';
import {SECOND} from '../../domain/dates';
import type {Fault} from '../../test/fakeServer/faults';
import {enrolmentCodeOf, nextCodeOf} from '../sample/authenticator';
import {NEWCOMER, TEST_LOGINS} from '../sample/people';
import type {SampleCooperative} from '../sample/sampleCooperative';
import {staffTasks} from '../staffActions/staffActions';
import {type LoginRow, type PanelState, type ServerMode, serverModeSchema} from './panelState';
import type {PreviewServer} from './previewServer';

const FAULTS: Record<ServerMode, Fault | null> = {
    normal: null,
    slow: {kind: 'slow', milliseconds: 3 * SECOND},
    down: {kind: 'down'},
};

export function panelRoutes(preview: PreviewServer): Router {
    const router = Router().use(express.json());
    let serverMode: ServerMode = 'normal';

    function setServerMode(mode: ServerMode): void {
        serverMode = mode;
        preview.faults.set(FAULTS[mode]);
    }

    router.get('/cooperative-id', (_request, response) => {
        response.type('text').send(preview.cooperative.id);
    });

    router.get('/panel', async (_request, response) => {
        const {cooperative} = preview;
        const state: PanelState = {
            cooperativeId: cooperative.id,
            serverMode,
            logins: loginRows(cooperative),
            tasks: await staffTasks(cooperative),
        };
        response.json(state);
    });

    router.post('/server-mode', (request, response) => {
        setServerMode(z.object({mode: serverModeSchema}).parse(request.body).mode);
        response.sendStatus(204);
    });

    router.post('/staff-task', async (request, response) => {
        const {id} = z.object({id: z.string()}).parse(request.body);
        const task = (await staffTasks(preview.cooperative)).find(candidate => candidate.id === id);
        if (!task) {
            throw new Error('This is no longer waiting for staff.');
        }
        await task.run();
        response.sendStatus(204);
    });

    router.post('/start-over', async (request, response) => {
        await preview.startOver(request.body?.portuguese ? 'pt' : 'en');
        setServerMode('normal');
        response.sendStatus(204);
    });

    return router.use(explainToPanel);
}

const explainToPanel: ErrorRequestHandler = (error: Error, _request, response, _next) => {
    response.status(400).type('text').send(error.message);
};

function loginRows({context, activationCode}: SampleCooperative): LoginRow[] {
    const people = [...TEST_LOGINS, {...NEWCOMER, note: 'New member', activationCode}];
    return people.map(person => ({
        ...person,
        nextCode: nextCodeOf(context, person),
        enrolmentCode: enrolmentCodeOf(context, person),
    }));
}
