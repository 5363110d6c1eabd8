import type {Request} from 'express';
import {type Language, languageOf} from '../../../domain/languages';
import {
    activationSchema,
    challengeAnswerSchema,
    enrolmentRequestSchema,
    enrolmentSchema,
    loginSchema,
    tokensOrChallengeSchema,
    tokensSchema,
} from '../../../domain/signIn';
import type {Context} from '../../context';
import {publicRoute, type Route} from '../../http/route';
import {activation} from './activation';
import {addressLimit} from './addressLimit';
import {codeStep} from './codeStep';
import {passwordStep} from './passwordStep';

export function signInRoutes(context: Context): Route[] {
    const limitAttempts = addressLimit(context);
    const activate = activation(context);
    const logIn = passwordStep(context);
    const secondStep = codeStep(context);

    return [
        publicRoute({
            method: 'post',
            path: '/auth/activate',
            summary: 'Set a password with an activation code',
            middleware: limitAttempts,
            body: activationSchema,
            handle: ({body}) => activate(body),
        }),
        publicRoute({
            method: 'post',
            path: '/auth/login',
            summary: 'Check a password. Gives a challenge, or tokens on a trusted device',
            middleware: limitAttempts,
            body: loginSchema,
            reply: tokensOrChallengeSchema,
            handle: ({body, request}) => logIn(body, languageAskedBy(request)),
        }),
        publicRoute({
            method: 'post',
            path: '/auth/2fa/enroll',
            summary: 'Get the secret for a first authenticator',
            body: enrolmentRequestSchema,
            reply: enrolmentSchema,
            handle: ({body}) => secondStep.enrol(body.challengeId),
        }),
        publicRoute({
            method: 'post',
            path: '/auth/2fa',
            summary: 'Answer a challenge with a code, to sign in or to revive an idle session',
            body: challengeAnswerSchema,
            reply: tokensSchema,
            handle: ({body, request}) => secondStep.answer(body, languageAskedBy(request)),
        }),
    ];
}

function languageAskedBy(request: Request): Language {
    return languageOf(request.get('Accept-Language') ?? '');
}
