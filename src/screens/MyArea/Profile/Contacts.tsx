import type {ReactElement} from 'react';
import type {Profile} from '../../../../domain/members';
import {CONTACT_FIELDS, type ContactField} from '../../../../domain/updateRequests';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useTexts} from '../../../hooks/useTexts';

const ICONS: Record<ContactField, IconName> = {
    phone: 'phone-outline',
    email: 'email-outline',
    address: 'map-marker-outline',
};

export function Contacts({profile}: {profile: Profile}): ReactElement {
    const texts = useTexts();
    const {fields, notGiven} = texts.updateRequests;
    return (
        <>
            <SectionTitle title={texts.profile.contacts} />
            <RowGroup>
                {CONTACT_FIELDS.map(field => (
                    <Row
                        key={field}
                        leading={<IconTile icon={ICONS[field]} tone={profile[field] ? 'primary' : 'neutral'} />}
                        overline={fields[field]}
                        title={profile[field] ?? notGiven}
                    />
                ))}
            </RowGroup>
        </>
    );
}
