import {IANAZone} from 'luxon';
import {z} from 'zod';
import {listOf} from '../../../domain/lists';
import {positionSchema, unitCodeSchema, unitSchema} from '../../../domain/units';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {filledText} from '../../http/staffRecords';
import {slotQueries} from '../slots/queries';
import {unitQueries} from './queries';

const unitDetailsSchema = positionSchema.extend({
    name: filledText(100),
    address: filledText(300),
    timeZone: z
        .string()
        .max(64, {abort: true})
        .refine(zone => IANAZone.isValidZone(zone), 'unknownTimeZone'),
    receivesGrain: z.boolean(),
});

const staffUnitSchema = unitSchema.extend({timeZone: z.string()});

export function unitStaffRoutes(context: Context): Route[] {
    const units = unitQueries(context);
    const slots = slotQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/units',
            summary: 'Every unit, by name',
            reply: listOf(staffUnitSchema),
            handle: () => ({items: units.all()}),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/units/:code',
            summary: 'Add or change a unit',
            params: z.object({code: unitCodeSchema}),
            body: unitDetailsSchema,
            reply: staffUnitSchema,
            handle({params: {code}, body}) {
                if (units.timeZoneOf(code) !== body.timeZone) {
                    slots.showInTimeZone(code, body.timeZone);
                }
                units.save({code, ...body});
                return units.byCode(code);
            },
        }),
    ];
}
