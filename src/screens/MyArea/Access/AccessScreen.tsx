import {type ReactElement, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {Caption} from '../../../components/Caption';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useOnline} from '../../../hooks/useOnline';
import {useTexts} from '../../../hooks/useTexts';
import {useTopBarAction} from '../../../navigation/topBar';
import {useNavigation} from '../../../navigation/useNavigation';
import {useGrantsQuery} from '../../../store/endpoints/grants';
import {GrantCard} from './GrantCard';
import {PersonRow} from './PersonRow';

export function AccessScreen(): ReactElement {
    const texts = useTexts().grants;
    const navigation = useNavigation();
    const online = useOnline();
    const grants = useGrantsQuery();
    const [outcome, setOutcome] = useState<string>();
    useAnnouncement(outcome);

    function addPerson(): void {
        setOutcome(undefined);
        navigation.openModal('MyArea/Access/FindPerson', {onSaved: setOutcome});
    }
    useTopBarAction(online ? texts.add : undefined, addPerson);

    return (
        <QueryPage query={grants} controls={outcome && <Banner tone="primary" text={outcome} />}>
            {({given, received}) => (
                <>
                    {given.length > 0 ? (
                        <Caption>{texts.explanation}</Caption>
                    ) : (
                        <Placeholder
                            icon="account-multiple-outline"
                            tone="primary"
                            {...texts.none}
                            action={online ? {label: texts.addPerson, icon: 'plus', onPress: addPerson} : undefined}
                        />
                    )}
                    {given.map((grant, index) => (
                        <GrantCard key={grant.memberId} grant={grant} startsOpen={index === 0} onSaved={setOutcome} />
                    ))}
                    {received.length > 0 && (
                        <>
                            <SectionTitle title={texts.sharedWithYou} />
                            <RowGroup>
                                {received.map(grant => (
                                    <PersonRow key={grant.memberId} grant={grant} />
                                ))}
                            </RowGroup>
                        </>
                    )}
                </>
            )}
        </QueryPage>
    );
}
