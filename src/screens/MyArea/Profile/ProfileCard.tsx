import type {ReactElement} from 'react';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {useAppSelector} from '../../../store/hooks';
import {PersonCard} from '../PersonCard';

/** The way to Profile. With no signal, the name comes from the stored session. */
export function ProfileCard(): ReactElement {
    const texts = useTexts().profile;
    const navigation = useNavigation();
    const storedName = useAppSelector(state => state.session.member?.name ?? '');
    const {data: profile} = useProfileQuery();

    return (
        <Touchable onPress={() => navigation.push('MyArea/Profile')}>
            <PersonCard
                name={profile?.name ?? storedName}
                caption={profile ? `${texts.title} · ${texts.registrationOf(profile.registration)}` : texts.title}
                accessory={<Icon name="chevron-right" color="outline" />}
            />
        </Touchable>
    );
}
