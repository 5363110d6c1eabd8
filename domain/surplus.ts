import {z} from 'zod';

const surplusLineSchema = z.object({activity: z.string(), cents: z.int()});
export type SurplusLine = z.infer<typeof surplusLineSchema>;

export const surplusReportSchema = z.object({
    year: z.int(),
    totalCents: z.int(),
    /** Largest first, so deductions, which are negative, come last. */
    lines: z.array(surplusLineSchema),
});
export type SurplusReport = z.infer<typeof surplusReportSchema>;

export function sumOfLines(lines: SurplusLine[]): number {
    return lines.reduce((sum, line) => sum + line.cents, 0);
}

/** What the total is made of. Without a deduction there are none, since they would only repeat the total. */
export function subtotalsOf({lines, totalCents}: SurplusReport): Array<{kind: 'gross' | 'deductions'; cents: number}> {
    const deductions = sumOfLines(lines.filter(line => line.cents < 0));
    if (deductions === 0) {
        return [];
    }
    return [
        {kind: 'gross', cents: totalCents - deductions},
        {kind: 'deductions', cents: deductions},
    ];
}
