import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {IDENTIFIER_TYPES, type IdentifierType, isFullyTyped, maskIdentifier} from '../../../domain/identifiers';
import type {Identity} from '../../../domain/signIn';
import {FormField} from '../../components/forms/FormField';
import {Segmented} from '../../components/Segmented';
import {useTexts} from '../../hooks/useTexts';

/** The choice of identifier and its masked field, for a form that has an `Identity` in it. */
export function IdentityFields({onSubmitEditing}: {onSubmitEditing(): void}): ReactElement {
    const texts = useTexts().identity;
    const form = useFormContext<Identity>();
    const type = useWatch({control: form.control, name: 'identifierType'});

    function chooseType(chosen: IdentifierType): void {
        if (chosen !== type) {
            form.setValue('identifierType', chosen);
            form.resetField('identifier');
        }
    }

    function typeIdentifier(typed: string): void {
        const identifier = maskIdentifier(type, typed);
        // A number is not wrong until it is whole, or the member has moved on.
        form.clearErrors('identifier');
        form.setValue('identifier', identifier, {shouldValidate: isFullyTyped(type, identifier)});
    }

    return (
        <>
            <Segmented
                label={texts.type}
                options={IDENTIFIER_TYPES.map(value => ({value, label: texts.types[value]}))}
                value={type}
                onChange={chooseType}
            />
            <FormField
                control={form.control}
                name="identifier"
                label={texts.labels[type]}
                onChangeText={typeIdentifier}
                inputMode={type === 'company' ? 'text' : 'numeric'}
                autoCapitalize="characters"
                autoComplete="username"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={onSubmitEditing}
            />
        </>
    );
}
