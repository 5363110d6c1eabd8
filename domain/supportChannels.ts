import {z} from 'zod';

export const supportChannelSchema = z.object({
    code: z.string(),
    kind: z.enum(['phone', 'email']),
    label: z.string(),
    value: z.string(),
});
export type SupportChannel = z.infer<typeof supportChannelSchema>;
