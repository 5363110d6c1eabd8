import {z} from 'zod';
import {programSchema} from '../../../domain/program';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {filledText} from '../../http/staffRecords';
import {programQueries} from './queries';

const MAX_SECTIONS = 20;

const programFieldsSchema = z.object({
    title: filledText(120),
    sections: z
        .array(z.object({title: filledText(120), body: filledText(4000)}))
        .min(1, 'required')
        .max(MAX_SECTIONS),
});

export function programStaffRoutes(context: Context): Route[] {
    const program = programQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/program',
            summary: 'The program page as members see it, or null if there is none yet',
            reply: programSchema.nullable(),
            handle: () => program.read(),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/program',
            summary: 'Replace the program page',
            body: programFieldsSchema,
            reply: programSchema,
            handle: ({body}) => program.save(body),
        }),
    ];
}
