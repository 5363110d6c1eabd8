import {z} from 'zod';
import {fundPurposeSchema} from '../../../domain/fundRequests';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {codeParamsSchema, filledText} from '../../http/staffRecords';
import {fundPurposeQueries} from './queries';

export function fundPurposeStaffRoutes(context: Context): Route[] {
    const purposes = fundPurposeQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/fund-purposes',
            summary: 'The purposes of fund requests, in the order in which they were added',
            reply: listOf(fundPurposeSchema),
            handle: () => ({items: purposes.list()}),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/fund-purposes/:code',
            summary: 'Add or reword a purpose',
            params: codeParamsSchema,
            body: z.object({label: filledText(100)}),
            reply: fundPurposeSchema,
            handle({params, body}) {
                const purpose = {code: params.code, label: body.label};
                purposes.save(purpose);
                return purpose;
            },
        }),
        staffRoute({
            method: 'delete',
            path: '/admin/fund-purposes/:code',
            summary: 'Stop offering a purpose. Requests already made keep it',
            params: codeParamsSchema,
            handle: ({params}) => purposes.remove(params.code),
        }),
    ];
}
