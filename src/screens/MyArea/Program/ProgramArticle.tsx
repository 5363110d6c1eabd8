import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Program} from '../../../../domain/program';
import {BandCard} from '../../../components/BandCard';
import {Button} from '../../../components/Button';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useSupportAction} from '../Support/useSupportAction';

export function ProgramArticle({program}: {program: Program}): ReactElement {
    const texts = useTexts().program;
    const formats = useFormats();
    const contactSupport = useSupportAction();

    return (
        <>
            <BandCard>
                <IconTile icon="hand-heart-outline" tone="warning" size="heading" />
                <Text variant="headline" color="onBand" role="heading" style={styles.title}>
                    {program.title}
                </Text>
                <Caption color="mutedOnBand">
                    {texts.updatedOn(formats.date(DateTime.fromISO(program.updatedAt)))}
                </Caption>
            </BandCard>
            {program.sections.map((section, index) => (
                <Card key={index}>
                    <Text variant="section" color="primary" role="heading">
                        {section.title}
                    </Text>
                    <Text selectable>{section.body}</Text>
                </Card>
            ))}
            <Button kind="tinted" {...contactSupport} />
        </>
    );
}

const styles = StyleSheet.create({title: {marginTop: 10}});
