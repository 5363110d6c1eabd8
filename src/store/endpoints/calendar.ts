import type {CalendarEvent} from '../../../domain/calendar';
import type {ItemList} from '../../../domain/lists';
import {api} from '../api';

export const {useCalendarQuery} = api.injectEndpoints({
    endpoints: build => ({
        calendar: build.query<ItemList<CalendarEvent>, string>({query: month => `/calendar?month=${month}`}),
    }),
});
