import type {GrantFunction} from '../../../../domain/grants';
import type {Option} from '../../../components/OptionSheet';
import {useTexts} from '../../../hooks/useTexts';
import {useGrantsQuery} from '../../../store/endpoints/grants';

/** The options of an account picker, whose values are holders' ids. None when nobody granted the function. */
export function useSharedAccounts(grantFunction: GrantFunction): Array<Option<string | undefined>> {
    const texts = useTexts();
    const grants = useGrantsQuery();
    const holders = grants.data?.received.filter(grant => grant.functions.includes(grantFunction)) ?? [];
    if (holders.length === 0) {
        return [];
    }

    return [
        {value: undefined, label: texts.grants.myAccount},
        ...holders.map(holder => ({
            value: holder.memberId,
            label: holder.name,
            hint: texts.profile.registrationOf(holder.registration),
        })),
    ];
}
