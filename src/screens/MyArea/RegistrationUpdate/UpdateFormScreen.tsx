import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {Profile} from '../../../../domain/members';
import {changedContacts, typedUpdateRequestSchema} from '../../../../domain/updateRequests';
import {FormField} from '../../../components/forms/FormField';
import {Intro} from '../../../components/Intro';
import {Page} from '../../../components/Page';
import {MissingData} from '../../../components/queries/MissingData';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {useRequestUpdateMutation} from '../../../store/endpoints/updateRequests';
import {RequestForm} from '../../Requests/RequestForm';
import {PendingUpdateNotice} from './PendingUpdateNotice';
import {useUpdateOutlines} from './useUpdateOutlines';

export function UpdateFormScreen(): ReactElement {
    const profile = useProfileQuery();
    if (!profile.currentData) {
        return (
            <Page>
                <MissingData query={profile} />
            </Page>
        );
    }
    return <UpdateForm profile={profile.currentData} />;
}

function UpdateForm({profile}: {profile: Profile}): ReactElement {
    const texts = useTexts().updateRequests;
    const outlines = useUpdateOutlines();
    const navigation = useNavigation();
    const [send] = useRequestUpdateMutation();
    // As the form opened. Against a fresher profile, a field that was left alone would count as a change back.
    const [onFile] = useState({phone: profile.phone ?? '', email: profile.email ?? '', address: profile.address ?? ''});
    const form = useSchemaForm(typedUpdateRequestSchema(onFile), {changes: onFile});
    const typed = useWatch({control: form.control, name: 'changes'});

    return (
        <RequestForm
            form={form}
            fields={['changes.phone', 'changes.email', 'changes.address']}
            hasNothingToSend={Object.keys(changedContacts(onFile, typed)).length === 0}
            outlineOf={outlines.ofDraft}
            send={send}
            onSent={props => navigation.finishWith('MyArea/RegistrationUpdate/Detail', props)}>
            <Intro {...texts.intro} />
            <PendingUpdateNotice />
            <FormField
                control={form.control}
                name="changes.phone"
                label={texts.fields.phone}
                problemTexts={texts.problems}
                inputMode="tel"
                autoComplete="tel"
            />
            <FormField
                control={form.control}
                name="changes.email"
                label={texts.fields.email}
                problemTexts={texts.problems}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('changes.address')}
            />
            <FormField
                control={form.control}
                name="changes.address"
                label={texts.fields.address}
                autoComplete="street-address"
                autoCapitalize="words"
                multiline
            />
        </RequestForm>
    );
}
