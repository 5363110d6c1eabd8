import type {Language} from '../../../domain/languages';
import {groupedBy} from '../../../domain/lists';
import type {Profile} from '../../../domain/members';
import {sumOfLines, type SurplusLine, type SurplusReport} from '../../../domain/surplus';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface LineRow extends SurplusLine {
    year: number;
}

/** The member whom a report is made out to. */
export interface Addressee extends Pick<Profile, 'name' | 'registration' | 'taxIdType' | 'taxId'> {
    language: Language;
}

interface SurplusQueries {
    /** Newest first. */
    reportsOf(memberId: string): SurplusReport[];
    reportOf(memberId: string, year: number): SurplusReport;
    addressee(memberId: string): Addressee;
    /** Says whether anything changed. */
    saveLine(memberId: string, line: LineRow): boolean;
}

export function surplusQueries({db}: Context): SurplusQueries {
    const selectLines = db.prepare<{memberId: string}, LineRow>(`
        SELECT year, activity, cents FROM surplus_lines
        WHERE member_id = :memberId AND cents <> 0
        ORDER BY year DESC, cents DESC, activity
    `);
    const selectAddressee = db.prepare<{memberId: string}, Addressee>(`
        SELECT name, registration, tax_id_type AS taxIdType, tax_id AS taxId, language FROM members WHERE id = :memberId
    `);
    const upsertIfChanged = db.prepare<LineRow & {memberId: string}>(`
        INSERT INTO surplus_lines (member_id, year, activity, cents) VALUES (:memberId, :year, :activity, :cents)
        ON CONFLICT DO UPDATE SET cents = :cents WHERE cents <> :cents
    `);

    function reportsOf(memberId: string): SurplusReport[] {
        const byYear = groupedBy(selectLines.all({memberId}), row => row.year);
        return Array.from(byYear, ([year, rows]) => ({
            year,
            totalCents: sumOfLines(rows),
            lines: rows.map(({activity, cents}) => ({activity, cents})),
        }));
    }

    return {
        reportsOf,
        reportOf: (memberId, year) => found(reportsOf(memberId).find(report => report.year === year)),
        addressee: memberId => found(selectAddressee.get({memberId})),
        saveLine: (memberId, line) => upsertIfChanged.run({memberId, ...line}).changes > 0,
    };
}
