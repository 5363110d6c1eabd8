import {type ReactElement, useState} from 'react';
import {Button} from '../../../../components/Button';
import {IconTile} from '../../../../components/IconTile';
import {OptionSheet} from '../../../../components/OptionSheet';
import {Placeholder} from '../../../../components/Placeholder';
import {MissingData} from '../../../../components/queries/MissingData';
import {Row} from '../../../../components/Row';
import {RowGroup} from '../../../../components/RowGroup';
import {SectionTitle} from '../../../../components/SectionTitle';
import {useTexts} from '../../../../hooks/useTexts';
import type {SlotChoice} from '../../../../store/bookingDraftSlice';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';
import {SlotCalendar} from './SlotCalendar';
import type {SlotOffer} from './useSlotOffer';

interface SlotPickerProps {
    offer: SlotOffer;
    choice: SlotChoice;
    onChoose(choice: SlotChoice): void;
}

/** Where and when, for a new pickup and for one that moves. */
export function SlotPicker({offer: {units, unit, isLastUnit, slots}, choice, onChoose}: SlotPickerProps): ReactElement {
    const texts = useTexts().slots;
    const contactSupport = useSupportAction();
    const [isChoosingUnit, setChoosingUnit] = useState(false);
    if (!unit) {
        return <Placeholder icon="calendar-remove-outline" {...texts.none} action={contactSupport} />;
    }

    return (
        <>
            <SectionTitle title={texts.where} />
            <RowGroup>
                <Row
                    leading={<IconTile icon="map-marker-outline" />}
                    title={texts.unit(unit.name)}
                    subtitle={isLastUnit ? texts.lastUnit : unit.address}
                    trailing={
                        units.length > 1 && (
                            <Button kind="plain" label={texts.changeUnit} onPress={() => setChoosingUnit(true)} />
                        )
                    }
                />
            </RowGroup>
            {isChoosingUnit && (
                <OptionSheet
                    label={texts.where}
                    options={units.map(({code, name, address}) => ({value: code, label: name, hint: address}))}
                    value={unit.code}
                    onChange={unitCode => onChoose({...choice, unitCode})}
                    onClose={() => setChoosingUnit(false)}
                />
            )}
            {slots.currentData ? (
                <SlotCalendar
                    key={unit.code}
                    slots={slots.currentData.items}
                    chosenId={choice.slotId}
                    onChoose={slotId => onChoose({unitCode: unit.code, slotId})}
                />
            ) : (
                <MissingData query={slots} />
            )}
        </>
    );
}
