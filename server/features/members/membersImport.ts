import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {isValidIdentifier, MAX_TYPED_IDENTIFIER_LENGTH, normalizeIdentifier} from '../../../domain/identifiers';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import {grantQueries} from '../grants/queries';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import {RowProblem} from '../imports/problems';
import type {RowSchema} from '../imports/readRows';
import {pickupCancelling} from '../seedPickups/cancelling';
import {accountClosing} from '../signIn/accountClosing';
import {type MemberDetails, memberImportQueries} from './importQueries';

const TAX_ID_LENGTHS = {individual: 11, company: 14};
const MAX_CONTACT_LENGTH = 300;
const NO_CONTACTS = {email: null, phone: null, address: null};

type MemberRow = Pick<MemberDetails, 'registration' | 'taxIdType' | 'taxId' | 'name'> &
    Partial<Pick<MemberDetails, 'email' | 'phone' | 'address'>> & {active?: 0 | 1 | null};

function memberRow(cell: Cells): RowSchema<MemberRow> {
    const contact = cell.optional(cell.text(MAX_CONTACT_LENGTH));
    return z
        .object({
            registration: cell.registration,
            taxIdType: cell.choice(['individual', 'company'], {cpf: 'individual', cnpj: 'company'}),
            taxId: cell.text(MAX_TYPED_IDENTIFIER_LENGTH),
            name: cell.text(),
            email: contact,
            phone: contact,
            address: contact,
            active: cell.optional(cell.yesNo),
        })
        .refine(row => isValidIdentifier(row.taxIdType, fullTaxId(row)), {
            path: ['taxId'],
            error: 'This is not a valid tax number of its type. Check its digits and tax_id_type.',
        });
}

/** A spreadsheet that takes a tax number for a number drops its leading zeros. */
function fullTaxId({taxIdType, taxId}: MemberRow): string {
    return normalizeIdentifier(taxIdType, taxId).padStart(TAX_ID_LENGTHS[taxIdType], '0');
}

export function membersImport(context: Context): Route[] {
    const queries = memberImportQueries(context);
    const accounts = accountClosing(context);
    const pickups = pickupCancelling(context);
    const grants = grantQueries(context);

    /** Lets one file move a tax number from one member to another, whichever of the two rows comes first. */
    function releaseOldTaxIds(rows: MemberRow[]): void {
        for (const row of rows) {
            queries.releaseOldTaxId.run({registration: row.registration, taxId: fullTaxId(row)});
        }
    }

    function write(row: MemberRow): boolean {
        const stored = queries.selectMember.get(row);
        const merged = {...NO_CONTACTS, ...stored, ...row};
        const member = {...merged, taxId: fullTaxId(row), active: merged.active ?? 1};

        const holder = queries.selectOtherHolder.get(member);
        if (holder) {
            throw new RowProblem('tax_id', `This tax number belongs to another member (${holder.registration}).`);
        }
        if (!stored) {
            queries.insertMember.run({...member, id: randomUUID(), now: context.clock()});
            return true;
        }
        if (stored.active && !member.active) {
            accounts.endAccess(stored.id);
            pickups.cancelAllOf(stored.id);
            grants.endAllOf(stored.id);
        }
        if (stored.taxId !== member.taxId) {
            accounts.forgetCredentials(stored.id);
            grants.endAllOf(stored.id);
        }
        return queries.updateMember.run(member).changes > 0;
    }

    return [
        importRoute(context, {
            kind: 'members',
            summary: 'Import members',
            query: importQuerySchema,
            row: memberRow,
            key: ['registration'],
            before: (_query, rows) => releaseOldTaxIds(rows),
            write,
        }),
    ];
}
