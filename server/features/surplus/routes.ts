import {z} from 'zod';
import {listOf} from '../../../domain/lists';
import {surplusReportSchema} from '../../../domain/surplus';
import {type Context, localNow} from '../../context';
import {FileReply, memberRoute, type Route} from '../../http/route';
import {drawPdf} from './drawPdf';
import {printedReport} from './printedReport';
import {surplusQueries} from './queries';

const yearParamsSchema = z.object({
    year: z
        .string()
        .regex(/^\d{4}$/)
        .transform(Number),
});

export function surplusRoutes(context: Context): Route[] {
    const surplus = surplusQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/surplus',
            summary: "The member's surplus reports, newest year first",
            reply: listOf(surplusReportSchema),
            handle: ({memberId}) => ({items: surplus.reportsOf(memberId)}),
        }),
        // Comes before the next route, which would take "2026.pdf" for the year.
        memberRoute({
            method: 'get',
            path: '/surplus/:year.pdf',
            summary: "One year's surplus report as a PDF, in the language of the member's last sign-in",
            params: yearParamsSchema,
            reply: z.instanceof(FileReply),
            async handle({memberId, params}) {
                const printed = printedReport({
                    report: surplus.reportOf(memberId, params.year),
                    member: surplus.addressee(memberId),
                    cooperativeName: context.settings.COOPERATIVE_NAME,
                    issuedAt: localNow(context),
                });
                return new FileReply(printed.fileName, await drawPdf(printed));
            },
        }),
        memberRoute({
            method: 'get',
            path: '/surplus/:year',
            summary: "One year's surplus report",
            params: yearParamsSchema,
            reply: surplusReportSchema,
            handle: ({memberId, params}) => surplus.reportOf(memberId, params.year),
        }),
    ];
}
