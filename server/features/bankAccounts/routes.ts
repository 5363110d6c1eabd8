import {listOf} from '../../../domain/lists';
import {bankAccountSchema} from '../../../domain/transfers';
import type {Context} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {bankAccountQueries, lastDigitsOf} from './queries';

export function bankAccountRoutes(context: Context): Route[] {
    const accounts = bankAccountQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/bank-accounts',
            summary: 'The accounts that the member can transfer to',
            reply: listOf(bankAccountSchema),
            handle: ({memberId}) => ({
                items: accounts
                    .activeOf(memberId)
                    .map(({id, label, bank, number}) => ({id, label, bank, lastDigits: lastDigitsOf(number)})),
            }),
        }),
    ];
}
