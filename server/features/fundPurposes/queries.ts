import type {FundPurpose} from '../../../domain/fundRequests';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface FundPurposeQueries {
    /** In the order in which staff added them. */
    list(): FundPurpose[];
    save(purpose: FundPurpose): void;
    remove(code: string): void;
}

export function fundPurposeQueries({db}: Context): FundPurposeQueries {
    const selectPurposes = db.prepare<[], FundPurpose>(`
        SELECT code, label FROM fund_purposes ORDER BY sequence
    `);
    const savePurpose = db.prepare<FundPurpose>(`
        INSERT INTO fund_purposes (code, label) VALUES (:code, :label) ON CONFLICT (code) DO UPDATE SET label = :label
    `);
    const deletePurpose = db.prepare<{code: string}>('DELETE FROM fund_purposes WHERE code = :code RETURNING code');

    return {
        list: () => selectPurposes.all(),
        save(purpose) {
            savePurpose.run(purpose);
        },
        remove(code) {
            found(deletePurpose.get({code}));
        },
    };
}
