import {z} from 'zod';
import {pageOf} from '../../../domain/lists';
import {reservationSchema} from '../../../domain/reservations';
import type {Context} from '../../context';
import {toPage} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {type Position, reservationQueries} from './queries';

const cursorSchema = z
    .string()
    .regex(/^[01]_\d{1,15}$/)
    .transform((cursor): Position => {
        const [isActive, sequence] = cursor.split('_');
        return {isActive: Number(isActive), sequence: Number(sequence)};
    })
    .optional();

const START: Position = {isActive: 1, sequence: Number.MAX_SAFE_INTEGER};

export function reservationRoutes(context: Context): Route[] {
    const reservations = reservationQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/reservations',
            summary: 'Credit and products set aside for the member, active ones first',
            query: z.object({cursor: cursorSchema}),
            reply: pageOf(reservationSchema),
            handle: ({memberId, query: {cursor = START}}) =>
                toPage(
                    reservations.after(cursor, memberId),
                    ({isActive, sequence}) => `${isActive}_${sequence}`,
                    ({isActive: _isActive, sequence: _sequence, ...reservation}) => reservation,
                ),
        }),
    ];
}
