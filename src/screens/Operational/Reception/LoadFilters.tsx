import type {ReactElement} from 'react';
import {type Grant, shortName} from '../../../../domain/grants';
import {type LoadFilter, STATUS_FILTERS} from '../../../../domain/reception';
import {Card} from '../../../components/Card';
import {ChipRow} from '../../../components/Chip';
import {IconTile} from '../../../components/IconTile';
import {SelectChip} from '../../../components/SelectChip';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTexts} from '../../../hooks/useTexts';
import type {Texts} from '../../../locales/texts';

interface LoadFiltersProps {
    memberId: string | undefined;
    /** Those who share their loads with the member. Undefined until the server has said. */
    holders: Grant[] | undefined;
    filter: LoadFilter;
    onChange(filter: LoadFilter): void;
}

export function LoadFilters({memberId, holders, filter, onChange}: LoadFiltersProps): ReactElement {
    const {reception: texts, tickets} = useTexts();
    const statusLabels = {...tickets.statuses, under_way: texts.atTheUnit};
    const statusOptions = STATUS_FILTERS.map(status => ({value: status, label: statusLabels[status]}));
    const holderOptions = holders?.map(holder => ({value: holder.memberId, label: holder.name})) ?? [];

    return (
        <>
            <Card flush>
                <SwitchRow
                    leading={<IconTile icon="account-multiple-outline" />}
                    title={texts.familyGroup}
                    subtitle={holders && whoShares(holders, texts)}
                    value={filter.family === true}
                    onChange={family => onChange({family, status: filter.status})}
                />
            </Card>
            <ChipRow>
                {filter.family && holderOptions.length > 0 && (
                    <SelectChip
                        label={texts.member}
                        options={[
                            {value: undefined, label: texts.allMembers},
                            {value: memberId, label: texts.you},
                            ...holderOptions,
                        ]}
                        value={filter.holderId}
                        onChange={holderId => onChange({...filter, holderId})}
                    />
                )}
                <SelectChip
                    label={texts.status}
                    options={[{value: undefined, label: texts.anyStatus}, ...statusOptions]}
                    value={filter.status}
                    onChange={status => onChange({...filter, status})}
                />
            </ChipRow>
        </>
    );
}

function whoShares(holders: Grant[], texts: Texts['reception']): string {
    const [first] = holders;
    if (!first) {
        return texts.sharedByNobody;
    }
    return holders.length === 1 ? texts.sharedByOne(shortName(first.name)) : texts.sharedByMany(holders.length);
}
