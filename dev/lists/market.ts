import {news} from '../sample/news';
import {exchangeRates, quotes} from '../sample/quotes';
import type {Subject} from '../sample/subjects';
import {surplus} from '../sample/surplus';
import type {StaffAction} from '../staffActions/staffTask';

export const marketSubjects: Subject[] = [surplus, quotes, exchangeRates, news];
export const marketActions: StaffAction[] = [];
