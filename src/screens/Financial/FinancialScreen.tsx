import type {ReactElement} from 'react';
import {Page} from '../../components/Page';
import {MenuSection} from '../../navigation/MenuSection';

export function FinancialScreen(): ReactElement {
    return (
        <Page>
            <MenuSection section="financial" />
        </Page>
    );
}
