import type {ReactElement} from 'react';
import {OnlineButton} from '../../../components/OnlineButton';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useBankAccountsQuery, useTransfersInfiniteQuery} from '../../../store/endpoints/transfers';
import {RequestList} from '../../Requests/RequestList';
import {useTransferOutline} from './useTransferOutline';

export function TransfersScreen(): ReactElement {
    const {transfers: texts, newTransfer} = useTexts();
    const outlineOf = useTransferOutline();
    const navigation = useNavigation();
    const pages = useTransfersInfiniteQuery();
    // Fetched here so that the form opens with no wait.
    useBankAccountsQuery();

    return (
        <RequestList
            pages={pages}
            outlineOf={outlineOf}
            empty={{icon: 'swap-horizontal', tone: 'info', ...texts.none}}
            action={
                <OnlineButton
                    icon="plus"
                    label={newTransfer.title}
                    onPress={() => navigation.openModal('Financial/Transfers/Form')}
                />
            }
            onOpen={props => navigation.push('Financial/Transfers/Receipt', props)}
        />
    );
}
