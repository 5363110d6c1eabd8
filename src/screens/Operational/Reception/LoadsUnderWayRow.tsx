import type {ReactElement} from 'react';
import type {LoadPage} from '../../../../domain/reception';
import {LOAD_STATUSES} from '../../../../domain/tickets';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useAppSelector} from '../../../store/hooks';

/** Home's line about what `useLoadsUnderWay` gives. */
export function LoadsUnderWayRow({loads: {items, summary}}: {loads: LoadPage}): ReactElement {
    const texts = useTexts().reception;
    const navigation = useNavigation();
    const memberId = useAppSelector(state => state.session.member?.id);
    const startsWithFamily = items.some(load => load.memberId !== memberId);

    const products = [...new Set(items.map(load => load.product))].join(', ');
    const furthestStage = LOAD_STATUSES.flatMap(status => {
        const count = items.filter(load => load.loadStatus === status).length;
        return count > 0 ? [texts.atStage(count, texts.stages[status])] : [];
    }).at(-1);

    return (
        <Row
            leading={<IconTile icon="truck-outline" />}
            title={texts.atReception(summary.underWay)}
            subtitle={`${products} · ${furthestStage}`}
            onPress={() => navigation.push('Operational/Reception', {startsWithFamily})}
        />
    );
}
