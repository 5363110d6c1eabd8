import {type ReactElement, useState} from 'react';
import {ChipRow} from '../../../components/Chip';
import {OnlineButton} from '../../../components/OnlineButton';
import {SelectChip} from '../../../components/SelectChip';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useFundPurposesQuery, useFundRequestsInfiniteQuery} from '../../../store/endpoints/fundRequests';
import {useSharedAccounts} from '../../MyArea/Access/useSharedAccounts';
import {RequestList} from '../../Requests/RequestList';
import {useFundOutlines} from './useFundOutlines';

export function FundRequestsScreen(): ReactElement {
    const texts = useTexts().fundRequests;
    const outlines = useFundOutlines();
    const navigation = useNavigation();
    const accounts = useSharedAccounts('fund_request');
    const [chosenId, choose] = useState<string>();
    // A grant that ends takes the picker away, so the list has to fall back on the member's own.
    const holderId = accounts.find(account => account.value === chosenId)?.value;
    const pages = useFundRequestsInfiniteQuery({holderId});
    // Fetched here so that the form opens with no wait.
    useFundPurposesQuery();

    function openForm(): void {
        navigation.openModal('Financial/FundRequest/Form', {firstHolderId: holderId, onSentFor: choose});
    }

    return (
        <RequestList
            pages={pages}
            outlineOf={outlines.ofRequest}
            header={
                accounts.length > 0 && (
                    <ChipRow>
                        <SelectChip label={texts.account} options={accounts} value={holderId} onChange={choose} />
                    </ChipRow>
                )
            }
            empty={{icon: 'hand-coin-outline', tone: 'info', ...(holderId ? texts.noneForHolder : texts.none)}}
            action={<OnlineButton icon="plus" label={texts.formTitle} onPress={openForm} />}
            onOpen={props => navigation.push('Financial/FundRequest/Detail', props)}
        />
    );
}
