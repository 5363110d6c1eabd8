import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {toDate} from '../../../../domain/dates';
import {DEFAULT_STATEMENT_DAYS, type Period, periodEndingOn} from '../../../../domain/statement';
import {ButtonRow} from '../../../components/ButtonRow';
import {Chip, ChipRow} from '../../../components/Chip';
import {DateField} from '../../../components/forms/DateField';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';

const QUARTER_DAYS = 90;

/** A date that is left out is the server's to fill in, so that a period up to today ends on the cooperative's today. */
export type PeriodChoice =
    | {kind: 'month'; dates?: undefined}
    | {kind: 'quarter'; dates: Pick<Period, 'from'>}
    | {kind: 'chosen'; dates: Period};

interface PeriodFilterProps {
    choice: PeriodChoice;
    onChange(choice: PeriodChoice): void;
}

export function PeriodFilter({choice, onChange}: PeriodFilterProps): ReactElement {
    const texts = useTexts().statement;
    const today = toDate(DateTime.fromMillis(useServices().clock()));
    const chooseDates = (dates: Period): void => onChange({kind: 'chosen', dates});
    const shown = {...periodEndingOn(today, DEFAULT_STATEMENT_DAYS), ...choice.dates};

    return (
        <>
            <ChipRow>
                <Chip
                    label={texts.days(DEFAULT_STATEMENT_DAYS)}
                    selected={choice.kind === 'month'}
                    onPress={() => onChange({kind: 'month'})}
                />
                <Chip
                    label={texts.days(QUARTER_DAYS)}
                    selected={choice.kind === 'quarter'}
                    onPress={() => onChange({kind: 'quarter', dates: {from: periodEndingOn(today, QUARTER_DAYS).from}})}
                />
                <Chip
                    icon="calendar-outline"
                    label={texts.chooseDates}
                    selected={choice.kind === 'chosen'}
                    onPress={() => chooseDates(shown)}
                />
            </ChipRow>
            {/* A date picked beyond the other one takes it along, so a period never ends before it starts. */}
            {choice.kind === 'chosen' && (
                <ButtonRow>
                    <DateField
                        label={texts.from}
                        value={shown.from}
                        latest={today}
                        onChange={from => chooseDates({from, to: from > shown.to ? from : shown.to})}
                    />
                    <DateField
                        label={texts.to}
                        value={shown.to}
                        latest={today}
                        onChange={to => chooseDates({from: to < shown.from ? to : shown.from, to})}
                    />
                </ButtonRow>
            )}
        </>
    );
}
