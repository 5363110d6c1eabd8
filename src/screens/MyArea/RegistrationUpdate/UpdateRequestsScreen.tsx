import type {ReactElement} from 'react';
import {CONTACT_FIELDS} from '../../../../domain/updateRequests';
import {FactRow} from '../../../components/FactRow';
import {OnlineButton} from '../../../components/OnlineButton';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {useUpdateRequestsInfiniteQuery} from '../../../store/endpoints/updateRequests';
import {RequestList} from '../../Requests/RequestList';
import {useUpdateOutlines} from './useUpdateOutlines';

export function UpdateRequestsScreen(): ReactElement {
    const texts = useTexts().updateRequests;
    const outlines = useUpdateOutlines();
    const navigation = useNavigation();
    const pages = useUpdateRequestsInfiniteQuery();
    const {currentData: profile} = useProfileQuery();

    return (
        <RequestList
            pages={pages}
            outlineOf={outlines.ofRequest}
            header={
                profile && (
                    <>
                        <SectionTitle title={texts.onFile} />
                        <RowGroup>
                            {CONTACT_FIELDS.map(field => (
                                <FactRow
                                    key={field}
                                    label={texts.fields[field]}
                                    value={profile[field] ?? texts.notGiven}
                                />
                            ))}
                        </RowGroup>
                    </>
                )
            }
            empty={{icon: 'account-edit-outline', tone: 'primary', ...texts.none}}
            action={
                <OnlineButton
                    icon="pencil-outline"
                    label={texts.formTitle}
                    onPress={() => navigation.openModal('MyArea/RegistrationUpdate/Form')}
                />
            }
            onOpen={props => navigation.push('MyArea/RegistrationUpdate/Detail', props)}
        />
    );
}
