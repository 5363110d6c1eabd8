import type {ReactElement} from 'react';
import {Page} from '../../components/Page';
import {StaleBanner} from '../../components/queries/StaleBanner';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {MenuSection} from '../../navigation/MenuSection';
import {useStatement} from '../../store/endpoints/statement';
import {AvailableBalanceCard} from './AvailableBalanceCard';

export function FinancialScreen(): ReactElement {
    // Tabs are mounted at launch, so this also puts the statement on the phone before the signal goes.
    const statement = useStatement();
    const refreshControl = usePullToRefresh(statement.refetch);

    return (
        <Page refreshControl={refreshControl}>
            <StaleBanner query={statement} />
            <AvailableBalanceCard query={statement} />
            <MenuSection section="financial" />
        </Page>
    );
}
