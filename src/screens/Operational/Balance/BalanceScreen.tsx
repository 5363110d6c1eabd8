import {type ReactElement, useState} from 'react';
import type {Balance} from '../../../../domain/balances';
import {Chip, ChipRow} from '../../../components/Chip';
import {SearchField} from '../../../components/forms/SearchField';
import {OnlineButton} from '../../../components/OnlineButton';
import {QueryList} from '../../../components/queries/QueryList';
import {useSearch} from '../../../hooks/useSearch';
import {useTexts} from '../../../hooks/useTexts';
import {useBalances} from '../../../store/endpoints/balances';
import {useSupportAction} from '../../MyArea/Support/useSupportAction';
import {useStartBooking} from '../SeedPickup/Booking/useStartBooking';
import {BalanceRow} from './BalanceRow';

const FILTERS = ['all', 'seeds', 'inputs'] as const;
type Filter = (typeof FILTERS)[number];

const SEARCHED: Array<keyof Balance> = ['product', 'productCode'];

export function BalanceScreen(): ReactElement {
    const {balance: texts, booking} = useTexts();
    const startBooking = useStartBooking();
    const contactSupport = useSupportAction();
    const [typed, setTyped] = useState('');
    const [filter, setFilter] = useState<Filter>('all');
    const balances = useBalances();
    const all = balances.currentData?.items ?? [];
    const shown = useSearch(all, SEARCHED, typed).filter(
        balance => filter === 'all' || balance.isSeed === (filter === 'seeds'),
    );

    return (
        <QueryList
            query={{...balances, currentData: balances.currentData && {items: shown}}}
            header={
                all.length > 0 && (
                    <>
                        <SearchField label={texts.search} value={typed} onChange={setTyped} />
                        <ChipRow>
                            {FILTERS.map(option => (
                                <Chip
                                    key={option}
                                    label={texts.filters[option]}
                                    selected={option === filter}
                                    onPress={() => setFilter(option)}
                                />
                            ))}
                        </ChipRow>
                    </>
                )
            }
            empty={
                all.length > 0
                    ? {icon: 'magnify', ...texts.noMatch}
                    : {icon: 'seed-outline', ...texts.none, action: contactSupport}
            }
            separate
            keyOf={balance => balance.productCode}
            renderItem={balance => <BalanceRow balance={balance} />}
            action={
                all.some(balance => balance.isSeed) && (
                    <OnlineButton icon="calendar-plus" label={booking.title} onPress={() => startBooking()} />
                )
            }
        />
    );
}
