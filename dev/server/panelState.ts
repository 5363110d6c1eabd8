import {z} from 'zod';

export const serverModeSchema = z.enum(['normal', 'slow', 'down']);
export type ServerMode = z.infer<typeof serverModeSchema>;

/** Either the next unused 2FA code, or the seconds until there is one. */
const nextCodeSchema = z.union([z.object({code: z.string()}), z.object({waitSeconds: z.int()})]);
export type NextCode = z.infer<typeof nextCodeSchema>;

const loginRowSchema = z.object({
    name: z.string(),
    note: z.string(),
    registration: z.string(),
    taxId: z.string(),
    activationCode: z.string().optional(),
    nextCode: nextCodeSchema.nullable(),
    enrolmentCode: z.string().nullable(),
});
export type LoginRow = z.infer<typeof loginRowSchema>;

const taskRowSchema = z.object({id: z.string(), title: z.string(), detail: z.string(), button: z.string()});
export type TaskRow = z.infer<typeof taskRowSchema>;

export const panelStateSchema = z.object({
    cooperativeId: z.string(),
    serverMode: serverModeSchema,
    logins: z.array(loginRowSchema),
    tasks: z.array(taskRowSchema),
});
export type PanelState = z.infer<typeof panelStateSchema>;
