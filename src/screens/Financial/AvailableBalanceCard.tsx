import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AccountBalance} from '../../../domain/statement';
import {BandCard} from '../../components/BandCard';
import {Caption} from '../../components/Caption';
import {figureVariant} from '../../components/Figure';
import {IconButton} from '../../components/IconButton';
import {hasFailed, type Query} from '../../components/queries/query';
import {Text} from '../../components/Text';
import {useFormats} from '../../hooks/useFormats';
import {useOnline} from '../../hooks/useOnline';
import {useTexts} from '../../hooks/useTexts';
import {layout} from '../../styles/layout';

export function AvailableBalanceCard({query}: {query: Query<AccountBalance>}): ReactElement {
    const {availableBalance: texts, common} = useTexts();
    const formats = useFormats();
    const online = useOnline();
    const account = query.currentData;
    const available = account ? formats.money(account.availableCents) : '—';

    function remark(): string {
        if (account) {
            const held = formats.money(account.balanceCents - account.availableCents);
            return account.pendingTransfers > 0 ? texts.held(held, account.pendingTransfers) : texts.nothingHeld;
        }
        if (!online) {
            return common.noConnection;
        }
        return hasFailed(query) ? common.couldNotLoad : common.loading;
    }

    return (
        <BandCard style={layout.row}>
            <View accessible style={layout.fill}>
                <Text color="mutedOnBand">{texts.title}</Text>
                <Text variant={figureVariant(available)} color="onBand" numberOfLines={1} adjustsFontSizeToFit>
                    {available}
                </Text>
                <Caption color="mutedOnBand">{remark()}</Caption>
            </View>
            {!account && online && hasFailed(query) && (
                <IconButton icon="refresh" color="onBand" label={common.retry} onPress={() => query.refetch()} />
            )}
        </BandCard>
    );
}
