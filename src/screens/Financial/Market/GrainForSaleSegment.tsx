import type {ReactElement} from 'react';
import {toThousandths} from '../../../../domain/quantities';
import {Caption} from '../../../components/Caption';
import {IconTile} from '../../../components/IconTile';
import {QueryList} from '../../../components/queries/QueryList';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useGrainForSaleQuery} from '../../../store/endpoints/grainStock';
import {useGrainWording} from '../../Operational/GrainStock/useGrainWording';

export function GrainForSaleSegment(): ReactElement {
    const texts = useTexts().grainForSale;
    const formats = useFormats();
    const wording = useGrainWording();
    const grain = useGrainForSaleQuery();

    return (
        <QueryList
            query={grain}
            empty={{icon: 'barley', ...texts.none}}
            keyOf={({owner, product}) => `${owner}/${product}`}
            headingOf={({owner}) => texts.owners[owner]}
            renderItem={({owner, product, tonnes}) => (
                <Row
                    leading={<IconTile icon="barley" tone={owner === 'member' ? 'primary' : 'warning'} />}
                    title={product}
                    subtitle={wording.bags(toThousandths(tonnes))}
                    trailing={
                        <>
                            <Text variant="section">{formats.quantity(tonnes, 't')}</Text>
                            <Caption>{texts.available}</Caption>
                        </>
                    }
                />
            )}
        />
    );
}
