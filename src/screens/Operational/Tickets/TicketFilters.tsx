import type {ReactElement} from 'react';
import {type Crop, harvestYearLabel, type TicketFilter} from '../../../../domain/tickets';
import {ChipRow} from '../../../components/Chip';
import {SelectChip} from '../../../components/SelectChip';
import {useTexts} from '../../../hooks/useTexts';

interface TicketFiltersProps {
    crops: Crop[];
    filter: TicketFilter;
    onChange(filter: TicketFilter): void;
}

export function TicketFilters({crops, filter, onChange}: TicketFiltersProps): ReactElement {
    const texts = useTexts().tickets;
    const years = [...new Set(crops.map(crop => crop.harvestYear))];
    const products = [...new Set(crops.map(crop => crop.product))].sort();
    const [latestYear] = years;

    return (
        <ChipRow>
            <SelectChip
                label={texts.harvestYear}
                options={years.map(year => ({value: year, label: harvestYearLabel(year)}))}
                value={filter.harvestYear ?? latestYear}
                onChange={year => onChange({...filter, harvestYear: year === latestYear ? undefined : year})}
            />
            <SelectChip
                label={texts.product}
                options={[
                    {value: undefined, label: texts.allProducts},
                    ...products.map(name => ({value: name, label: name})),
                ]}
                value={filter.product}
                onChange={product => onChange({...filter, product})}
            />
        </ChipRow>
    );
}
