import type {ReactElement} from 'react';
import type {Grant, Relation} from '../../../../domain/grants';
import {InitialsAvatar} from '../../../components/InitialsAvatar';
import {Row, type RowProps} from '../../../components/Row';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';

export const RELATION_TONES: Record<Relation, Tone> = {family: 'primary', delegate: 'info'};

interface PersonRowProps extends Pick<RowProps, 'subtitle' | 'trailing' | 'accessory'> {
    grant: Grant;
}

/** The other party of a grant, by default over the functions that it covers. */
export function PersonRow({grant, subtitle, ...row}: PersonRowProps): ReactElement {
    const texts = useTexts().grants;
    return (
        <Row
            leading={<InitialsAvatar name={grant.name} tone={RELATION_TONES[grant.relation]} />}
            title={grant.name}
            subtitle={subtitle ?? grant.functions.map(each => texts.functions[each].name).join(' · ')}
            {...row}
        />
    );
}
