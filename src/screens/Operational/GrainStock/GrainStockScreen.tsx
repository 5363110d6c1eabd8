import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GrainStock} from '../../../../domain/grainStock';
import {sumOfQuantities, toThousandths} from '../../../../domain/quantities';
import {harvestYearLabel} from '../../../../domain/tickets';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {QueryList} from '../../../components/queries/QueryList';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useGrainStockQuery} from '../../../store/endpoints/grainStock';
import {useGrainWording} from './useGrainWording';
import {WeightFigure} from './WeightFigure';

export function GrainStockScreen(): ReactElement {
    const texts = useTexts().grainStock;
    const query = useGrainStockQuery();
    const stocks = query.currentData?.items ?? [];

    return (
        <QueryList
            query={query}
            keyOf={stock => `${stock.harvestYear} ${stock.product}`}
            headingOf={stock => texts.harvest(harvestYearLabel(stock.harvestYear))}
            renderItem={stock => <StockRow stock={stock} />}
            header={stocks.length > 0 && <TotalStored stocks={stocks} />}
            empty={{icon: 'silo-outline', ...texts.none}}
        />
    );
}

function TotalStored({stocks}: {stocks: GrainStock[]}): ReactElement {
    const texts = useTexts().grainStock;
    const tonnes = sumOfQuantities(stocks.map(stock => stock.tonnes));

    return (
        <Card>
            <View accessible>
                <Caption>{texts.totalStored}</Caption>
                <WeightFigure kilograms={toThousandths(tonnes)} shownIn="t" />
            </View>
        </Card>
    );
}

function StockRow({stock: {product, tonnes, forSaleTonnes}}: {stock: GrainStock}): ReactElement {
    const texts = useTexts().grainStock;
    const formats = useFormats();
    const wording = useGrainWording();

    return (
        <Row
            leading={<IconTile icon="barley" tone="warning" />}
            title={product}
            subtitle={forSaleTonnes > 0 ? texts.forSale(formats.quantity(forSaleTonnes, 't')) : texts.notForSale}
            trailing={
                <>
                    <Text variant="section">{formats.quantity(tonnes, 't')}</Text>
                    <Caption>{wording.bags(toThousandths(tonnes))}</Caption>
                </>
            }
        />
    );
}
