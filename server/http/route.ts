import type {Request, RequestHandler} from 'express';
import type {z} from 'zod';

/** A reply that is a download. */
export class FileReply {
    readonly name: string;
    readonly content: Buffer;

    constructor(name: string, content: Buffer) {
        this.name = name;
        this.content = content;
    }
}

export interface Input<Params = unknown, Query = unknown, Body = unknown> {
    params: Params;
    query: Query;
    body: Body;
    request: Request;
}

export interface MemberCaller {
    memberId: string;
    sessionId: string;
}

export interface StaffCaller {
    keyName: string;
}

export interface FileColumn {
    name: string;
    cell: z.ZodType;
    identifiesRow: boolean;
}

/** The schemas check each request, type the handler and describe the route in the OpenAPI file. */
interface Contract<Params, Query, Body, Reply> {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    path: string;
    summary: string;
    params?: z.ZodType<Params>;
    query?: z.ZodType<Query>;
    /** A JSON body. */
    body?: z.ZodType<Body>;
    /** The columns of a CSV body. */
    columns?(): FileColumn[];
    /** A route without one answers 204. For a PDF it is `z.instanceof(FileReply)`. */
    reply?: z.ZodType<Reply>;
    /** Answers 201 in place of 200. */
    creates?: true;
    /** Runs once the caller is known: a rate limit, or the parser of a body that is not JSON. */
    middleware?: RequestHandler;
}

interface PublicRoute<Params = unknown, Query = unknown, Body = unknown, Reply = unknown> extends Contract<
    Params,
    Query,
    Body,
    Reply
> {
    handle(input: Input<Params, Query, Body>): NoInfer<Reply> | Promise<NoInfer<Reply>>;
}

interface MemberRoute<Params = unknown, Query = unknown, Body = unknown, Reply = unknown> extends Contract<
    Params,
    Query,
    Body,
    Reply
> {
    /** The app calls it by itself, so it does not count as the member's activity. */
    polled?: true;
    handle(input: Input<Params, Query, Body> & MemberCaller): NoInfer<Reply> | Promise<NoInfer<Reply>>;
}

export interface IdempotentRoute<Body = unknown, Reply = unknown> extends Contract<unknown, unknown, Body, Reply> {
    /** Checks a 2FA code. It runs before the transaction, so that a wrong code stays counted, and not on a repeat. */
    confirm?(input: Input<unknown, unknown, Body> & MemberCaller): void;
    /** Runs in the transaction that stores its reply under the request's `Idempotency-Key`. */
    handle(input: Input<unknown, unknown, Body> & MemberCaller): NoInfer<Reply>;
}

interface StaffRoute<
    Params = unknown,
    Query = unknown,
    Body = unknown,
    Reply = unknown,
    Prepared = unknown,
> extends Contract<Params, Query, Body, Reply> {
    openToCounter?: true;
    /** Slow work that has to finish before the transaction starts. */
    prepare?(input: Input<Params, Query, Body>): Promise<Prepared>;
    /** Unless it is a GET, runs in the transaction that writes the audit entry. */
    handle(input: Input<Params, Query, Body> & StaffCaller, prepared: Prepared): NoInfer<Reply>;
}

export type Route =
    | (PublicRoute & {kind: 'public'})
    | (MemberRoute & {kind: 'member'})
    | (IdempotentRoute & {kind: 'idempotent'})
    | (StaffRoute & {kind: 'staff'});

export function publicRoute<Params, Query, Body, Reply = void>(route: PublicRoute<Params, Query, Body, Reply>): Route {
    return {...route, kind: 'public'};
}

export function memberRoute<Params, Query, Body, Reply = void>(route: MemberRoute<Params, Query, Body, Reply>): Route {
    return {...route, kind: 'member'};
}

/** A member's request that creates something, and is safe to send twice. */
export function idempotentRoute<Body, Reply>(route: Omit<IdempotentRoute<Body, Reply>, 'method'>): Route {
    return {...route, kind: 'idempotent', method: 'post', creates: true};
}

export function staffRoute<Params, Query, Body, Reply = void, Prepared = undefined>(
    route: StaffRoute<Params, Query, Body, Reply, Prepared>,
): Route {
    return {...route, kind: 'staff'};
}
