import type {ReactElement} from 'react';
import type {Farm} from '../../../../domain/members';
import {sumOfQuantities} from '../../../../domain/quantities';
import {Caption} from '../../../components/Caption';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';

export function Farms({farms}: {farms: Farm[]}): ReactElement {
    const texts = useTexts().profile;
    const formats = useFormats();
    const totalArea = formats.number(sumOfQuantities(farms.map(farm => farm.areaHa)));

    return (
        <>
            <SectionTitle
                title={texts.farms}
                trailing={farms.length > 1 && <Caption>{texts.totalArea(totalArea)}</Caption>}
            />
            <RowGroup>
                {farms.map(farm => (
                    <Row
                        key={farm.id}
                        leading={<IconTile icon="barn" tone="warning" />}
                        title={farm.name}
                        subtitle={farm.municipality}
                        trailing={<Text variant="strong">{formats.number(farm.areaHa)} ha</Text>}
                    />
                ))}
                {farms.length === 0 && <Row leading={<IconTile icon="barn" tone="neutral" />} {...texts.noFarms} />}
            </RowGroup>
        </>
    );
}
