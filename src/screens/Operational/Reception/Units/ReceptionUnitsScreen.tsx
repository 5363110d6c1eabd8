import type {ReactElement} from 'react';
import type {ItemList} from '../../../../../domain/lists';
import type {UnitPlace} from '../../../../../domain/units';
import {Banner} from '../../../../components/Banner';
import {Caption} from '../../../../components/Caption';
import type {Query} from '../../../../components/queries/query';
import {QueryList} from '../../../../components/queries/QueryList';
import {useTexts} from '../../../../hooks/useTexts';
import {useUnitsQuery} from '../../../../store/endpoints/units';
import {UnitRow} from './UnitRow';
import {useNearestUnits} from './useNearestUnits';

/** Lists the units by name until, and unless, their distances are known. */
export function ReceptionUnitsScreen(): ReactElement {
    const texts = useTexts().receptionUnits;
    const {isLocating, nearest} = useNearestUnits({mayAsk: true});
    const nearestCode = nearest?.currentData?.items[0]?.code;
    const units = useUnitsQuery();
    const items = units.currentData?.items.filter(unit => unit.receivesGrain);
    const byName: Query<ItemList<UnitPlace>> = {...units, currentData: items && {items}};

    function headingOf(unit: UnitPlace): string {
        return unit.code === nearestCode ? texts.nearestUnit : texts.others;
    }

    return (
        <QueryList
            query={nearest?.currentData ? nearest : byName}
            keyOf={unit => unit.code}
            headingOf={nearestCode ? headingOf : undefined}
            renderItem={unit => <UnitRow unit={unit} />}
            header={
                !nearest && (
                    <Banner tone="info" icon="crosshairs-gps" text={isLocating ? texts.locating : texts.noPosition} />
                )
            }
            footer={nearestCode !== undefined && <Caption align="center">{texts.straightLine}</Caption>}
            empty={{icon: 'map-marker-outline', ...texts.none}}
        />
    );
}
