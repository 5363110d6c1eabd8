import {z} from 'zod';
import {dateSchema} from '../../../domain/dates';
import {listOf} from '../../../domain/lists';
import {unitCodeSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {type Route, staffRoute} from '../../http/route';
import {pickupCancelling} from '../seedPickups/cancelling';
import {asOnThePass} from '../seedPickups/codes';
import {pickupQueries} from '../seedPickups/queries';
import {staffPickupSchema, reasonSchema} from '../seedPickups/schemas';
import {periodOfDates} from '../slots/schedule';
import {unitQueries} from '../units/queries';
import {handingOut, truckloadSchema} from './handingOut';

const codeParamsSchema = z.object({code: z.string().max(100).overwrite(asOnThePass)});

export function counterStaffRoutes(context: Context): Route[] {
    const units = unitQueries(context);
    const pickups = pickupQueries(context);
    const cancelling = pickupCancelling(context);
    const handOut = handingOut(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/seed-pickups',
            summary: "A unit's pickups of one day, in slot order",
            openToCounter: true,
            query: z.object({unitCode: unitCodeSchema, date: dateSchema}),
            reply: listOf(staffPickupSchema),
            handle({query: {unitCode, date}}) {
                const day = periodOfDates({from: date, to: date}, found(units.timeZoneOf(unitCode)));
                return {items: pickups.within({unitCode, ...day})};
            },
        }),
        staffRoute({
            method: 'get',
            path: '/admin/seed-pickups/:code',
            summary: 'Find a pickup by the code on its pass',
            openToCounter: true,
            params: codeParamsSchema,
            reply: staffPickupSchema,
            handle: ({params}) => pickups.byCode(params.code),
        }),
        staffRoute({
            method: 'post',
            path: '/admin/seed-pickups/:code/hand-out',
            summary: 'Record what left the warehouse: the quantity of every item, or without items, all as booked',
            openToCounter: true,
            params: codeParamsSchema,
            body: truckloadSchema,
            reply: staffPickupSchema,
            handle: ({params, body}) => handOut(params.code, body),
        }),
        staffRoute({
            method: 'post',
            path: '/admin/seed-pickups/:code/cancel',
            summary: 'Cancel a pickup and tell the member why',
            openToCounter: true,
            params: codeParamsSchema,
            body: z.object({reason: reasonSchema}),
            reply: staffPickupSchema,
            handle: ({params, body}) => cancelling.cancelByCode(params.code, body.reason),
        }),
    ];
}
