import {type ReactElement, useState} from 'react';
import {ChipRow} from '../../../components/Chip';
import {dataToShow} from '../../../components/queries/query';
import {QueryList} from '../../../components/queries/QueryList';
import {SelectChip} from '../../../components/SelectChip';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useTexts} from '../../../hooks/useTexts';
import {useStatement} from '../../../store/endpoints/statement';
import {useSharedAccounts} from '../../MyArea/Access/useSharedAccounts';
import {AvailableBalanceCard} from '../AvailableBalanceCard';
import {Totals} from '../Totals';
import {EntryRow} from './EntryRow';
import {type PeriodChoice, PeriodFilter} from './PeriodFilter';
import {useSignedMoney} from './useSignedMoney';

export function StatementScreen(): ReactElement {
    const texts = useTexts().statement;
    const dayHeading = useDayHeading();
    const signedMoney = useSignedMoney();
    const accounts = useSharedAccounts('statement');
    const [chosenId, setChosenId] = useState<string>();
    const [period, setPeriod] = useState<PeriodChoice>({kind: 'month'});
    // When a grant ends, its account leaves the picker and the member is back on their own.
    const holderId = accounts.find(account => account.value === chosenId)?.value;
    const query = useStatement({holderId, ...period.dates});
    const statement = dataToShow(query);

    return (
        <QueryList
            query={query}
            header={
                <>
                    {accounts.length > 0 && (
                        <ChipRow>
                            <SelectChip
                                label={texts.account}
                                options={accounts}
                                value={holderId}
                                onChange={setChosenId}
                            />
                        </ChipRow>
                    )}
                    {holderId && statement && <AvailableBalanceCard query={query} />}
                    <PeriodFilter choice={period} onChange={setPeriod} />
                    {statement && statement.items.length > 0 && (
                        <Totals
                            totals={[
                                {label: texts.credits, amount: signedMoney(statement.creditsCents), color: 'primary'},
                                {label: texts.debits, amount: signedMoney(-statement.debitsCents)},
                            ]}
                        />
                    )}
                </>
            }
            empty={{icon: 'format-list-bulleted', tone: 'info', ...texts.none}}
            keyOf={entry => entry.id}
            headingOf={entry => dayHeading(entry.date)}
            renderItem={entry => <EntryRow entry={entry} />}
        />
    );
}
