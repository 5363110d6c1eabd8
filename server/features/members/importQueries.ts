import type {Statement} from 'better-sqlite3';
import type {Context} from '../../context';

export interface MemberDetails {
    registration: string;
    taxIdType: 'individual' | 'company';
    taxId: string;
    name: string;
    email: string | null;
    phone: string | null;
    address: string | null;
    active: 0 | 1;
}

interface MemberImportQueries {
    selectMember: Statement<[{registration: string}], MemberDetails & {id: string}>;
    selectOtherHolder: Statement<[{registration: string; taxId: string}], {registration: string}>;
    releaseOldTaxId: Statement<[{registration: string; taxId: string}]>;
    insertMember: Statement<[MemberDetails & {id: string; now: number}]>;
    updateMember: Statement<[MemberDetails]>;
}

export function memberImportQueries({db}: Context): MemberImportQueries {
    return {
        selectMember: db.prepare(`
            SELECT id, registration, tax_id_type AS taxIdType, tax_id AS taxId, name, email, phone, address, active
            FROM members
            WHERE registration = :registration
        `),
        selectOtherHolder: db.prepare(`
            SELECT registration FROM members WHERE tax_id = :taxId AND registration <> :registration
        `),
        // The column is unique and cannot be empty, so the member's id stands in until their row is written.
        // The contacts go too, or a file without those columns would show the next person the former one's.
        releaseOldTaxId: db.prepare(`
            UPDATE members SET tax_id = id, email = NULL, phone = NULL, address = NULL
            WHERE registration = :registration AND tax_id <> :taxId
        `),
        insertMember: db.prepare(`
            INSERT INTO members (id, registration, tax_id_type, tax_id, name, email, phone, address, active, created_at)
            VALUES (:id, :registration, :taxIdType, :taxId, :name, :email, :phone, :address, :active, :now)
        `),
        updateMember: db.prepare(`
            UPDATE members
            SET (tax_id_type, tax_id, name, email, phone, address, active)
                = (:taxIdType, :taxId, :name, :email, :phone, :address, :active)
            WHERE registration = :registration
                AND (tax_id_type, tax_id, name, email, phone, address, active)
                    IS NOT (:taxIdType, :taxId, :name, :email, :phone, :address, :active)
        `),
    };
}
