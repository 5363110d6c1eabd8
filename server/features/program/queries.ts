import {toInstant} from '../../../domain/dates';
import type {Program} from '../../../domain/program';
import type {Context} from '../../context';

interface ProgramRow {
    title: string;
    sections: string;
    updatedAt: number;
}

interface ProgramQueries {
    /** Null until staff have written the page. */
    read(): Program | null;
    save(page: Omit<Program, 'updatedAt'>): Program;
}

export function programQueries({db, clock}: Context): ProgramQueries {
    const selectPage = db.prepare<[], ProgramRow>('SELECT title, sections, updated_at AS updatedAt FROM program_page');
    const replacePage = db.prepare<ProgramRow>(`
        INSERT OR REPLACE INTO program_page (only_row, title, sections, updated_at)
        VALUES (1, :title, :sections, :updatedAt)
    `);

    return {
        read() {
            const row = selectPage.get();
            return row ? toProgram(row) : null;
        },
        save({title, sections}) {
            const row = {title, sections: JSON.stringify(sections), updatedAt: clock()};
            replacePage.run(row);
            return toProgram(row);
        },
    };
}

function toProgram({title, sections, updatedAt}: ProgramRow): Program {
    return {title, sections: JSON.parse(sections), updatedAt: toInstant(updatedAt)};
}
