import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {useFormats} from '../../hooks/useFormats';
import {useOnline} from '../../hooks/useOnline';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {Banner} from '../Banner';
import {dataToShow, hasFailed, type Query} from './query';

/** Says how old the data on show is, whenever a fresh copy cannot be had. */
export function StaleBanner({query}: {query: Query<unknown>}): ReactElement | null {
    const texts = useTexts().common;
    const formats = useFormats();
    const {clock} = useServices();
    const online = useOnline();
    if (dataToShow(query) === undefined || query.fulfilledTimeStamp === undefined || (online && !hasFailed(query))) {
        return null;
    }

    const fetchedAt = DateTime.fromMillis(query.fulfilledTimeStamp);
    const isToday = fetchedAt.hasSame(DateTime.fromMillis(clock()), 'day');
    return (
        <Banner
            tone="warning"
            icon={online ? 'cloud-alert-outline' : 'cloud-off-outline'}
            lead={online ? texts.couldNotUpdate : texts.noConnection}
            text={texts.asOf(isToday ? texts.today : formats.date(fetchedAt), formats.time(fetchedAt))}
            action={online ? {label: texts.retry, onPress: query.refetch} : undefined}
        />
    );
}
