import {type ReactElement, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import type {Driver} from '../../../../domain/seedPickups';
import {FormField} from '../../../components/forms/FormField';
import {SectionTitle} from '../../../components/SectionTitle';
import {Segmented} from '../../../components/Segmented';
import {useTexts} from '../../../hooks/useTexts';

export function DriverFields({form}: {form: UseFormReturn<Driver>}): ReactElement {
    const texts = useTexts().driver;
    const [sendsDriver, setSendsDriver] = useState(Boolean(form.getValues('driverName') || form.getValues('plate')));
    const [setAside, putAside] = useState<Driver>({driverName: '', plate: ''});

    /** "I will" sends no driver, but a slip of the thumb must not lose what was typed. */
    function choose(hasDriver: boolean): void {
        if (hasDriver !== sendsDriver) {
            putAside(form.getValues());
            form.reset(setAside, {keepDefaultValues: true});
            setSendsDriver(hasDriver);
        }
    }

    return (
        <>
            <SectionTitle title={texts.question} />
            <Segmented
                label={texts.question}
                options={[
                    {value: false, label: texts.member},
                    {value: true, label: texts.driver},
                ]}
                value={sendsDriver}
                onChange={choose}
            />
            {sendsDriver && (
                <>
                    <FormField
                        control={form.control}
                        name="driverName"
                        label={texts.name}
                        autoCapitalize="words"
                        autoComplete="off"
                        enterKeyHint="next"
                        onSubmitEditing={() => form.setFocus('plate')}
                    />
                    <FormField
                        control={form.control}
                        name="plate"
                        label={texts.plate}
                        autoCapitalize="characters"
                        autoComplete="off"
                        autoCorrect={false}
                        enterKeyHint="done"
                    />
                </>
            )}
        </>
    );
}
