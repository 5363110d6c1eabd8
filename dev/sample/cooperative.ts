import {randomUUID} from 'node:crypto';
import type {Express} from 'express';
import Papa from 'papaparse';
import type {Clock} from '../../domain/dates';
import type {Language} from '../../domain/languages';
import type {Context} from '../../server/context';
import {createServer} from '../../server/createServer';
import {openDatabase} from '../../server/database/openDatabase';
import {staffKeys} from '../../server/features/staff/staffKeys';
import {randomToken} from '../../server/secrets';
import {readSettings} from '../../server/settings';
import {type Client, clientOf} from './client';
import type {Person} from './people';
import {openSession} from './sessions';
import {TIME_ZONE} from './timeline';

/** Keyed by the file's column names. The first row has to name every column. */
type Row = Record<string, string | number | boolean | null>;

/** The real server on a database in memory, and the people who can call it. */
export interface Cooperative {
    id: string;
    /** That of the notifications in its history. */
    language: Language;
    context: Context;
    server: Express;
    anonymous: Client;
    office: Client;
    counter: Client;
    /** Calls as that member, activated or not. */
    member(person: Person): Client;
    importRows(kind: string, rows: Row[], query?: Record<string, string>): Promise<unknown>;
}

export function emptyCooperative(clock: Clock, language: Language): Cooperative {
    const settings = readSettings({
        DATABASE_PATH: ':memory:',
        SERVER_SECRET: randomToken(),
        LOG_LEVEL: 'warn',
        TIME_ZONE,
        COOPERATIVE_NAME: 'Cooperativa Agrícola Serra Alta',
    });
    const context = {db: openDatabase(settings.DATABASE_PATH), clock, settings};
    const server = createServer(context);
    const officeKey = staffKeys(context).add({name: 'office', role: 'office'});
    const counterKey = staffKeys(context).add({name: 'counter', role: 'counter'});
    const office = clientOf(server, () => officeKey);

    return {
        id: randomUUID(),
        language,
        context,
        server,
        anonymous: clientOf(server),
        office,
        counter: clientOf(server, () => counterKey),
        member: person => clientOf(server, () => openSession(context, person, language).accessToken),
        importRows(kind, rows, query) {
            const search = new URLSearchParams({decimal: 'point', ...query});
            return office.post(`/admin/imports/${kind}?${search}`, Papa.unparse(rows));
        },
    };
}
