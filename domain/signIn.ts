import {z} from 'zod';
import {IDENTIFIER_TYPES, isValidIdentifier, MAX_TYPED_IDENTIFIER_LENGTH} from './identifiers';
import {mayBeLeftOut} from './optional';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const tokenSchema = z.string().min(1).max(200);

/** An authenticator's code. It is text, so that `012345` keeps its zero and `123 456` may keep its space. */
export const codeSchema = z
    .string()
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'wrongCode');

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** The server also refuses with `passwordCommon` and `passwordPersonal`, which need its word list and the member. */
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort').max(MAX_PASSWORD_LENGTH);

const identitySchema = z
    .object({identifierType: z.enum(IDENTIFIER_TYPES), identifier: z.string().min(1).max(MAX_TYPED_IDENTIFIER_LENGTH)})
    .refine(({identifierType, identifier}) => isValidIdentifier(identifierType, identifier), {
        path: ['identifier'],
        error: 'invalidNumber',
    });
export type Identity = z.infer<typeof identitySchema>;

export const loginSchema = identitySchema.safeExtend({
    password: passwordSchema,
    deviceToken: mayBeLeftOut(tokenSchema),
});
export type Login = z.infer<typeof loginSchema>;

export const activationSchema = identitySchema.safeExtend({
    activationCode: z.string().trim().min(1).max(40),
    password: newPasswordSchema,
});
export type Activation = z.infer<typeof activationSchema>;

export const challengeSchema = z.object({challengeId: tokenSchema, enrolled: z.boolean()});
export type Challenge = z.infer<typeof challengeSchema>;

export const enrolmentRequestSchema = challengeSchema.pick({challengeId: true});

export const enrolmentSchema = z.object({secret: z.string(), otpauthUri: z.string()});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const challengeAnswerSchema = z.object({
    challengeId: tokenSchema,
    code: codeSchema,
    trustDevice: z.boolean(),
    deviceLabel: mayBeLeftOut(z.string().trim().max(100)),
});
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

export const refreshRequestSchema = z.object({refreshToken: tokenSchema});

export const tokensSchema = z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
    deviceToken: z.string().optional(),
    /** Comes with the tokens so that Home can greet the member without another request. */
    memberName: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const tokensOrChallengeSchema = z.union([tokensSchema, challengeSchema]);
