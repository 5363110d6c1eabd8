import type {ReactElement} from 'react';
import type {Profile} from '../../../../domain/members';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useTexts} from '../../../hooks/useTexts';

const CONTACTS = [
    {field: 'phone', icon: 'phone-outline'},
    {field: 'email', icon: 'email-outline'},
    {field: 'address', icon: 'map-marker-outline'},
] as const;

export function Contacts({profile}: {profile: Profile}): ReactElement {
    const texts = useTexts().profile;
    return (
        <>
            <SectionTitle title={texts.contacts} />
            <RowGroup>
                {CONTACTS.map(({field, icon}) => (
                    <Row
                        key={field}
                        leading={<IconTile icon={icon} tone={profile[field] ? 'primary' : 'neutral'} />}
                        overline={texts[field]}
                        title={profile[field] ?? texts.notGiven}
                    />
                ))}
            </RowGroup>
        </>
    );
}
