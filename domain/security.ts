import {z} from 'zod';
import {instantSchema} from './dates';
import {codeSchema, newPasswordSchema, passwordSchema} from './signIn';

export const passwordChangeSchema = z.object({
    currentPassword: passwordSchema,
    newPassword: newPasswordSchema,
    code: codeSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** Its code is from the authenticator that the member has now. */
export const factorResetSchema = z.object({password: passwordSchema, code: codeSchema});
export type FactorReset = z.infer<typeof factorResetSchema>;

/** Its code is from the new authenticator. */
export const factorConfirmationSchema = z.object({code: codeSchema});

export const trustedDeviceSchema = z.object({
    id: z.string(),
    label: z.string().nullable(),
    trustedUntil: instantSchema,
    /** Whether it is the device that asks. */
    current: z.boolean(),
});
export type TrustedDevice = z.infer<typeof trustedDeviceSchema>;
