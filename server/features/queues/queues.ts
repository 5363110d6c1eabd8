import {z} from 'zod';
import {Refusal} from '../../http/errors';
import {sequenceQuerySchema} from '../../http/paging';
import {optionalText} from '../../http/staffRecords';

const MAX_NOTE_LENGTH = 500;

/** For each status of a queue, those that may follow it. */
export type Moves<Status extends string> = Record<Status, Status[]>;

export function checkMove<Status extends string>(moves: Moves<Status>, from: Status, to: Status): void {
    if (!moves[from].includes(to)) {
        throw new Refusal('wrongStatus', {message: `The status cannot go from ${from} to ${to}.`});
    }
}

/** Whose record it is, as staff and the ERP know them. */
export const queuedMemberSchema = z.object({registration: z.string(), name: z.string()});

/** A note explains one move, so a move without one leaves the record with none. */
const staffNoteSchema = optionalText(MAX_NOTE_LENGTH);

/** The body with which staff move a record on. */
export function moveSchema<Status extends z.ZodType>(
    status: Status,
): z.ZodObject<{status: Status; staffNote: typeof staffNoteSchema}> {
    return z.object({status, staffNote: staffNoteSchema});
}

export function queueQuerySchema<Status extends z.ZodType>(
    status: Status,
): z.ZodObject<{status: z.ZodOptional<Status>; cursor: typeof sequenceQuerySchema.shape.cursor}> {
    return z.object({status: status.optional(), cursor: sequenceQuerySchema.shape.cursor});
}
