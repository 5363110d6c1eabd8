import type {ReactElement} from 'react';
import {maskIdentifier} from '../../../../domain/identifiers';
import {Button} from '../../../components/Button';
import {FactRow} from '../../../components/FactRow';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RowGroup} from '../../../components/RowGroup';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {PersonCard} from '../PersonCard';
import {Contacts} from './Contacts';
import {Farms} from './Farms';

export function ProfileScreen(): ReactElement {
    const texts = useTexts().profile;
    const navigation = useNavigation();
    const query = useProfileQuery();
    const updateButton = query.currentData && (
        <Button
            icon="account-edit-outline"
            label={texts.update}
            onPress={() => navigation.openLink('update-requests')}
        />
    );

    return (
        <QueryPage query={query} action={updateButton}>
            {profile => (
                <>
                    <PersonCard name={profile.name} caption={texts.kinds[profile.taxIdType]} />
                    <RowGroup>
                        <FactRow label={texts.registration} value={profile.registration} />
                        <FactRow
                            label={texts.taxIds[profile.taxIdType]}
                            value={maskIdentifier(profile.taxIdType, profile.taxId)}
                        />
                    </RowGroup>
                    <Contacts profile={profile} />
                    <Farms farms={profile.farms} />
                </>
            )}
        </QueryPage>
    );
}
