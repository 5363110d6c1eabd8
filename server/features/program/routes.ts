import {programSchema} from '../../../domain/program';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {programQueries} from './queries';

export function programRoutes(context: Context): Route[] {
    const program = programQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/program',
            summary: "The page about the cooperative's program, or null until staff write it",
            reply: programSchema.nullable(),
            handle: () => program.read(),
        }),
    ];
}
