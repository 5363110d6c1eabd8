import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {OnlineButton} from '../../../components/OnlineButton';
import {QueryPage} from '../../../components/queries/QueryPage';
import {SectionTitle} from '../../../components/SectionTitle';
import {useTexts} from '../../../hooks/useTexts';
import {useTitle} from '../../../navigation/topBar';
import {refresh} from '../../../store/api';
import {useBalances} from '../../../store/endpoints/balances';
import {useAppDispatch} from '../../../store/hooks';
import {useStartBooking} from '../SeedPickup/Booking/useStartBooking';
import {ProductPickups} from './ProductPickups';
import {ProductSummary} from './ProductSummary';
import {ProductWithdrawals} from './ProductWithdrawals';

export function ProductScreen({productCode}: {productCode: string}): ReactElement {
    const {balance: texts, booking} = useTexts();
    const dispatch = useAppDispatch();
    const startBooking = useStartBooking();
    const balances = useBalances();
    const product = balances.currentData?.items.find(balance => balance.productCode === productCode);
    const canBook = product?.isSeed && product.freeToBook > 0;
    useTitle(product?.product);

    return (
        <QueryPage
            query={{...balances, currentData: product, refetch: () => dispatch(refresh(['Balances', 'Pickups']))}}
            action={canBook && <OnlineButton label={booking.shortTitle} onPress={() => startBooking(product)} />}>
            {balance => (
                <>
                    <ProductSummary balance={balance} />
                    {!balance.isSeed && <Banner tone="info" text={texts.onlySeeds} />}
                    {balance.isSeed && !canBook && (
                        <Banner tone="info" text={balance.booked > 0 ? texts.allBooked : texts.allWithdrawn} />
                    )}
                    <ProductPickups productCode={productCode} />
                    {balance.withdrawn > 0 && (
                        <>
                            <SectionTitle title={texts.withdrawals} />
                            <ProductWithdrawals balance={balance} />
                        </>
                    )}
                </>
            )}
        </QueryPage>
    );
}
