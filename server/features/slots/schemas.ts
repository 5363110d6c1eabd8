import {z} from 'zod';
import {dateSchema, DAY, enteredDateSchema, enteredInstantSchema, MINUTE} from '../../../domain/dates';
import {mayBeLeftOut} from '../../../domain/optional';
import {slotSchema} from '../../../domain/units';
import {reasonSchema} from '../seedPickups/schemas';

const MAX_RANGE = 366 * DAY;
const MAX_TIMES_A_DAY = 96;
const MAX_CAPACITY = 100_000;

interface Range {
    from: string;
    to: string;
}

function checkRange({from, to}: Range, check: z.RefinementCtx): void {
    // A date that cannot be read has its own code, and measuring from it would add a misleading one.
    if (check.issues.length > 0) {
        return;
    }
    const length = Date.parse(to) - Date.parse(from);
    if (length < 0) {
        check.addIssue({code: 'custom', path: ['to'], message: 'beforeFrom'});
    }
    if (length > MAX_RANGE) {
        check.addIssue({code: 'custom', path: ['to'], message: 'rangeTooLong'});
    }
}

/** Both dates are included. */
export const dateRangeSchema = z.object({from: dateSchema, to: dateSchema}).superRefine(checkRange);
export type DateRange = z.infer<typeof dateRangeSchema>;

export const slotPlanSchema = dateRangeSchema.safeExtend({
    from: enteredDateSchema,
    to: enteredDateSchema,
    /** 1 is Monday. */
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'required').max(7),
    times: z
        .array(z.iso.time({precision: z.TimePrecision.Minute}))
        .min(1, 'required')
        .max(MAX_TIMES_A_DAY),
    minutes: z
        .int()
        .min(1)
        .max(DAY / MINUTE),
    capacity: z.int().min(1).max(MAX_CAPACITY),
});
export type SlotPlan = z.infer<typeof slotPlanSchema>;

/** Strict, because a misspelt `closed` would otherwise answer 200 and leave the slot open. */
export const slotChangeSchema = z.strictObject({
    capacity: mayBeLeftOut(z.int().min(0).max(MAX_CAPACITY)),
    closed: mayBeLeftOut(z.boolean()),
});

/** `to` is excluded. */
export const closureSchema = z
    .object({from: enteredInstantSchema, to: enteredInstantSchema, reason: reasonSchema})
    .superRefine(checkRange);

export const staffSlotSchema = slotSchema.extend({closed: z.boolean()});
export type StaffSlot = z.infer<typeof staffSlotSchema>;
