import type {ReactElement} from 'react';
import type {Transfer} from '../../../../domain/transfers';
import {OnlineButton} from '../../../components/OnlineButton';
import {QueryList} from '../../../components/queries/QueryList';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useTransfersInfiniteQuery} from '../../../store/endpoints/transfers';
import {useJoinedPages} from '../../../store/paging';
import {TransferRow} from './TransferRow';

export function TransfersScreen(): ReactElement {
    const {transfers: texts, newTransfer} = useTexts();
    const dayHeading = useDayHeading();
    const navigation = useNavigation();
    const query = useTransfersInfiniteQuery();
    const transfers = useJoinedPages(query);

    function openReceipt(transfer: Transfer): Promise<void> {
        const known = {currentData: transfer, fulfilledTimeStamp: transfers.fulfilledTimeStamp};
        return navigation.push('Financial/Transfers/Receipt', {id: transfer.id, known});
    }

    return (
        <QueryList
            query={transfers}
            empty={{icon: 'swap-horizontal', tone: 'info', ...texts.none}}
            keyOf={transfer => transfer.id}
            headingOf={transfer => dayHeading(transfer.createdAt)}
            renderItem={transfer => <TransferRow transfer={transfer} onPress={() => openReceipt(transfer)} />}
            action={
                <OnlineButton
                    icon="plus"
                    label={newTransfer.title}
                    onPress={() => navigation.openModal('Financial/Transfers/Form')}
                />
            }
        />
    );
}
