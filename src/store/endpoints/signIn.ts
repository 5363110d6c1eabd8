import type {Activation, Challenge, ChallengeAnswer, Enrolment, Login, Tokens} from '../../../domain/signIn';
import {api} from '../api';

const extraOptions = {anonymous: true};

export const signInApi = api.injectEndpoints({
    endpoints: build => ({
        activate: build.mutation<null, Activation>({
            query: body => ({url: '/auth/activate', method: 'POST', body}),
            extraOptions,
        }),
        login: build.mutation<Tokens | Challenge, Login>({
            query: body => ({url: '/auth/login', method: 'POST', body}),
            extraOptions,
        }),
        enrolment: build.query<Enrolment, string>({
            query: challengeId => ({url: '/auth/2fa/enroll', method: 'POST', body: {challengeId}}),
            extraOptions,
        }),
        answerChallenge: build.mutation<Tokens, ChallengeAnswer>({
            query: body => ({url: '/auth/2fa', method: 'POST', body}),
            extraOptions,
        }),
        refresh: build.mutation<Tokens | Challenge, string | undefined>({
            query: refreshToken => ({url: '/auth/refresh', method: 'POST', body: {refreshToken}}),
            extraOptions,
        }),
        logout: build.mutation<null, string | undefined>({
            query: refreshToken => ({url: '/auth/logout', method: 'POST', body: {refreshToken}}),
            extraOptions,
        }),
    }),
});

export const {useActivateMutation, useLoginMutation, useEnrolmentQuery} = signInApi;
