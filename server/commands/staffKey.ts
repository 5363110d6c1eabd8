import {parseArgs} from 'node:util';
import {z} from 'zod';
import {toInstant} from '../../domain/dates';
import {openDatabase} from '../database/openDatabase';
import {STAFF_ROLES, type StaffKeys, staffKeys} from '../features/staff/staffKeys';
import {readDatabasePath} from '../settings';
import {runCommand} from './runCommand';

const USAGE = `Usage: npm run staff-key -- add NAME [--role office|counter]
       npm run staff-key -- list
       npm run staff-key -- revoke NAME
NAME is one line of up to 60 characters, in quotes if it has spaces.`;

const nameSchema = z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,60}$/u);

const argumentsSchema = z.object({
    positionals: z.union([z.tuple([z.enum(['add', 'revoke']), nameSchema]), z.tuple([z.literal('list')])]),
    values: z.object({role: z.enum(STAFF_ROLES).default('office')}),
});

function perform(keys: StaffKeys, {positionals, values: {role}}: z.infer<typeof argumentsSchema>): string {
    const [action, name] = positionals;
    switch (action) {
        case 'add':
            return `Added the ${role} key "${name}". Keep it now, since it is not shown again:\n${keys.add({name, role})}`;
        case 'revoke':
            keys.revoke(name);
            return `Revoked the key "${name}".`;
        case 'list': {
            const lines = keys.list().map(key => [key.name, key.role, toInstant(key.createdAt)].join('\t'));
            return lines.join('\n') || 'There are no staff keys.';
        }
    }
}

runCommand(() => {
    const request = argumentsSchema.safeParse(parseArgs({allowPositionals: true, options: {role: {type: 'string'}}}));
    if (!request.success) {
        throw new Error(USAGE);
    }
    const db = openDatabase(readDatabasePath(process.env));
    try {
        console.log(perform(staffKeys({db, clock: Date.now}), request.data));
    } finally {
        db.close();
    }
});
