import {z} from 'zod';
import {listOf} from '../../../domain/lists';
import {unitCodeSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {found, invalid} from '../../http/errors';
import {idParamsSchema} from '../../http/idParams';
import {type Route, staffRoute} from '../../http/route';
import {pickupCancelling} from '../seedPickups/cancelling';
import {unitQueries} from '../units/queries';
import {slotQueries} from './queries';
import {periodOfDates, periodsOfPlan} from './schedule';
import {closureSchema, dateRangeSchema, slotChangeSchema, slotPlanSchema, staffSlotSchema} from './schemas';

const unitParamsSchema = z.object({code: unitCodeSchema});

export function slotStaffRoutes(context: Context): Route[] {
    const units = unitQueries(context);
    const slots = slotQueries(context);
    const cancelling = pickupCancelling(context);

    return [
        staffRoute({
            method: 'post',
            path: '/admin/units/:code/slots',
            summary: 'Create slots over a range of dates, leaving those that exist as they are',
            params: unitParamsSchema,
            body: slotPlanSchema,
            reply: z.object({created: z.int()}),
            handle({params, body}) {
                const timeZone = found(units.timeZoneOf(params.code));
                const periods = periodsOfPlan(body, timeZone);
                return {created: slots.addMissing({unitCode: params.code, timeZone, periods, capacity: body.capacity})};
            },
        }),
        staffRoute({
            method: 'get',
            path: '/admin/units/:code/slots',
            summary: "A unit's slots over a range of dates, closed ones included",
            params: unitParamsSchema,
            query: dateRangeSchema,
            reply: listOf(staffSlotSchema),
            handle({params, query}) {
                const timeZone = found(units.timeZoneOf(params.code));
                return {items: slots.within({unitCode: params.code, ...periodOfDates(query, timeZone)})};
            },
        }),
        staffRoute({
            method: 'patch',
            path: '/admin/slots/:id',
            summary: "Change a slot's capacity, or close it to new bookings",
            params: idParamsSchema,
            body: slotChangeSchema,
            reply: staffSlotSchema,
            handle({params, body}) {
                const stored = slots.byId(params.id);
                const {capacity = stored.capacity, closed = stored.closed} = body;
                const slot = {...stored, capacity, closed};
                if (slot.capacity < slot.booked) {
                    throw invalid({capacity: 'belowBooked'});
                }
                slots.update(slot);
                return slot;
            },
        }),
        staffRoute({
            method: 'post',
            path: '/admin/units/:code/closures',
            summary: 'Close the slots that start in a period, cancel their pickups and tell the members why',
            params: unitParamsSchema,
            body: closureSchema,
            reply: z.object({closedSlots: z.int(), cancelledPickups: z.int()}),
            handle({params, body}) {
                const unit = units.byCode(params.code);
                const period = {unitCode: unit.code, from: Date.parse(body.from), to: Date.parse(body.to)};
                return {
                    closedSlots: slots.closeWithin(period),
                    cancelledPickups: cancelling.cancelAllWithin(period, body.reason),
                };
            },
        }),
    ];
}
