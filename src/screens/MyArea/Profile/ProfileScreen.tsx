import type {ReactElement} from 'react';
import {maskIdentifier} from '../../../../domain/identifiers';
import {FactRow} from '../../../components/FactRow';
import {OnlineButton} from '../../../components/OnlineButton';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RowGroup} from '../../../components/RowGroup';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {refresh} from '../../../store/api';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {useAppDispatch} from '../../../store/hooks';
import {PersonCard} from '../PersonCard';
import {PendingUpdateNotice} from '../RegistrationUpdate/PendingUpdateNotice';
import {Contacts} from './Contacts';
import {Farms} from './Farms';

export function ProfileScreen(): ReactElement {
    const {profile: texts, updateRequests} = useTexts();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const profileQuery = useProfileQuery();
    // The tag also covers the update requests, so a pull refreshes their notice too.
    const query = {...profileQuery, refetch: () => dispatch(refresh(['Profile']))};
    const updateButton = query.currentData && (
        <OnlineButton
            icon="account-edit-outline"
            label={updateRequests.formTitle}
            onPress={() => navigation.openModal('MyArea/RegistrationUpdate/Form')}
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
                    <PendingUpdateNotice />
                    <Contacts profile={profile} />
                    <Farms farms={profile.farms} />
                </>
            )}
        </QueryPage>
    );
}
