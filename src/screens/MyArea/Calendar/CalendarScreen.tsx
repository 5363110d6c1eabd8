import {DateTime} from 'luxon';
import {type ReactElement, useState} from 'react';
import {toMonth} from '../../../../domain/calendar';
import {atItsOffset, toDate} from '../../../../domain/dates';
import {groupedBy} from '../../../../domain/lists';
import {Button} from '../../../components/Button';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useTopBarAction} from '../../../navigation/topBar';
import {useCalendarQuery} from '../../../store/endpoints/calendar';
import {EventRow} from './EventRow';
import {type CalendarView, MonthGrid} from './MonthGrid';

export function CalendarScreen(): ReactElement {
    const texts = useTexts().calendar;
    const dayHeading = useDayHeading();
    const now = DateTime.fromMillis(useServices().clock());
    const today = toDate(now);
    const thisMonth = toMonth(now);
    const [view, setView] = useState<CalendarView>({month: thisMonth});
    const calendar = useCalendarQuery(view.month);
    const eventsByDate = groupedBy(calendar.currentData?.items ?? [], event => toDate(atItsOffset(event.start)));
    const eventsOfDay = view.date === undefined ? undefined : eventsByDate.get(view.date);
    useTopBarAction(view.month === thisMonth ? undefined : texts.thisMonth, () => setView({month: thisMonth}));

    return (
        <QueryPage
            query={calendar}
            controls={<MonthGrid view={view} today={today} eventsByDate={eventsByDate} onChange={setView} />}>
            {({items}) =>
                items.length === 0 ? (
                    <Placeholder icon="calendar-blank-outline" {...texts.none} />
                ) : (
                    <>
                        <SectionTitle
                            title={view.date && eventsOfDay ? dayHeading(view.date) : texts.eventCount(items.length)}
                        />
                        <RowGroup>
                            {(eventsOfDay ?? items).map(event => (
                                <EventRow key={event.id} event={event} today={today} />
                            ))}
                        </RowGroup>
                        {eventsOfDay && (
                            <Button
                                kind="plain"
                                label={texts.wholeMonth}
                                onPress={() => setView({month: view.month})}
                            />
                        )}
                    </>
                )
            }
        </QueryPage>
    );
}
