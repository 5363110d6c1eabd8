import {type Profile, profileSchema} from '../../../domain/members';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {memberRoute, type Route} from '../../http/route';
import {farmQueries} from '../farms/queries';

export function profileRoutes(context: Context): Route[] {
    const farms = farmQueries(context);
    const selectMember = context.db.prepare<{memberId: string}, Omit<Profile, 'farms'>>(`
        SELECT id, registration, tax_id_type AS taxIdType, tax_id AS taxId, name, email, phone, address
        FROM members
        WHERE id = :memberId
    `);

    return [
        memberRoute({
            method: 'get',
            path: '/me',
            summary: 'The member’s identifiers, contacts and farms',
            reply: profileSchema,
            handle: ({memberId}) => ({...found(selectMember.get({memberId})), farms: farms.listOf(memberId)}),
        }),
    ];
}
