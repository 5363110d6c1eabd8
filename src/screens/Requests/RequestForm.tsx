import type {ReactElement, ReactNode} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {failureOf} from '../../../domain/errors';
import type {MemberRequest} from '../../../domain/requests';
import {Button} from '../../components/Button';
import {FormPage} from '../../components/forms/FormPage';
import {showFieldProblems} from '../../hooks/useSchemaForm';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {useNavigation} from '../../navigation/useNavigation';
import {useUnsentInput} from '../../navigation/useUnsentInput';
import {type Keyed, useIdempotencyKeys} from '../../store/idempotency';
import type {Outline} from './outline';
import type {RequestScreenProps} from './RequestPage';

interface RequestFormProps<Typed extends FieldValues, Body, Request> {
    form: UseFormReturn<Typed, unknown, Body>;
    /** Those that can show a problem. */
    fields: Array<FieldPath<Typed>>;
    hasNothingToSend?: boolean;
    outlineOf(body: Body): Outline;
    send(request: Keyed<Body>): Promise<{data?: Request; error?: unknown}>;
    onSent(props: RequestScreenProps<Request>): Promise<void>;
    children: ReactNode;
}

/** A form that is sent from its summary. A field that the server refuses brings the member back to it. */
export function RequestForm<Typed extends FieldValues, Body extends FieldValues, Request extends MemberRequest>({
    form,
    fields,
    hasNothingToSend,
    outlineOf,
    send,
    onSent,
    children,
}: RequestFormProps<Typed, Body, Request>): ReactElement {
    const texts = useTexts().requests;
    const {clock} = useServices();
    const navigation = useNavigation();
    const keyFor = useIdempotencyKeys();
    useUnsentInput(form.formState.isDirty);

    async function sendOnce(body: Body): Promise<unknown> {
        const {data, error} = await send({key: keyFor(body), body});
        if (data) {
            return onSent({id: data.id, known: {currentData: data, fulfilledTimeStamp: clock()}});
        }
        if (fields.some(field => failureOf(error).fields?.[field])) {
            showFieldProblems(form, error, fields);
            return navigation.returnHere();
        }
        return error;
    }

    const review = form.handleSubmit(body =>
        navigation.push('Requests/Summary', {outline: outlineOf(body), onSend: () => sendOnce(body)}),
    );

    return (
        <FormPage action={<Button label={texts.review} disabled={hasNothingToSend} onPress={review} />}>
            {children}
        </FormPage>
    );
}
