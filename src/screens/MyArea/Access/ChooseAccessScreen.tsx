import {type ReactElement, useState} from 'react';
import {GRANT_FUNCTIONS, type GrantTerms, RELATIONS} from '../../../../domain/grants';
import {Banner} from '../../../components/Banner';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {OnlineButton} from '../../../components/OnlineButton';
import {Page} from '../../../components/Page';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {Segmented} from '../../../components/Segmented';
import {StepBar} from '../../../components/StepBar';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {PersonCard} from '../PersonCard';
import {FunctionSwitch} from './FunctionSwitch';
import {type OnSaved, type Person, useGrantChange} from './useGrantChange';

interface ChooseAccessScreenProps {
    person: Person;
    /** What the person may do today, if they already have access. */
    current: GrantTerms | undefined;
    onSaved: OnSaved;
}

export function ChooseAccessScreen({person, current, onSaved}: ChooseAccessScreenProps): ReactElement {
    const {newGrant: texts, grants, profile} = useTexts();
    const navigation = useNavigation();
    const [relation, setRelation] = useState(current?.relation ?? 'family');
    const [functions, setFunctions] = useState(current?.functions ?? []);
    const {confirm, refusal} = useGrantChange(person, outcome => {
        onSaved(outcome);
        navigation.closeModal();
    });
    const submit = (): Promise<void> => confirm({relation, functions});
    useUnsentInput(true);

    return (
        <Page
            action={
                <>
                    <FailureBanner error={refusal} onRetry={submit} />
                    <OnlineButton label={texts.give} disabled={functions.length === 0} onPress={submit} />
                </>
            }>
            <StepBar step={2} steps={2} />
            <PersonCard name={person.name} caption={profile.registrationOf(person.registration)} />
            <Banner tone="info" text={current ? texts.alreadyHasAccess : texts.checkName} />
            <Segmented
                label={texts.relation}
                options={RELATIONS.map(value => ({value, label: grants.relations[value]}))}
                value={relation}
                onChange={setRelation}
            />
            <SectionTitle title={texts.whatCanTheyDo} />
            <RowGroup>
                {GRANT_FUNCTIONS.map(each => (
                    <FunctionSwitch
                        key={each}
                        grantFunction={each}
                        subtitle={grants.functions[each].reach}
                        chosen={functions}
                        onChange={setFunctions}
                    />
                ))}
            </RowGroup>
        </Page>
    );
}
