import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Row';
import {useTexts} from '../../hooks/useTexts';
import type {Tone} from '../../styles/theme';

export function StaffNote({note, tone}: {note: string | null; tone: Tone}): ReactElement | null {
    const texts = useTexts().requests;
    if (!note) {
        return null;
    }
    return (
        <Card flush>
            <Row
                leading={<IconTile icon="message-text-outline" tone={tone} />}
                overline={texts.staffNote}
                title={note}
            />
        </Card>
    );
}
