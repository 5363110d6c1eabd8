import {nanoid} from '@reduxjs/toolkit';
import type {FetchArgs} from '@reduxjs/toolkit/query';
import {useCallback, useRef} from 'react';

export interface Keyed<Body> {
    key: string;
    body: Body;
}

export type KeyFor = (content: object) => string;

/** For one form: the same content always gets the same key, so that a retry cannot create a second record. */
export function useIdempotencyKeys(): KeyFor {
    const keys = useRef(new Map<string, string>());
    return useCallback(content => {
        const fingerprint = JSON.stringify(content);
        const key = keys.current.get(fingerprint) ?? nanoid();
        keys.current.set(fingerprint, key);
        return key;
    }, []);
}

export function postOnce(url: string, {key, body}: Keyed<object>): FetchArgs {
    return {url, method: 'POST', body, headers: {'Idempotency-Key': key}};
}
