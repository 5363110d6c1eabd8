import {balances} from './balances';
import {calendar} from './calendar';
import {commitments} from './commitments';
import type {Cooperative} from './cooperative';
import {devices} from './devices';
import {externalLinks} from './externalLinks';
import {farms} from './farms';
import {grainStock} from './grainStock';
import {grants} from './grants';
import {ledger} from './ledger';
import {members} from './members';
import {news} from './news';
import {pastPickups} from './pastPickups';
import {program} from './program';
import {exchangeRates, quotes} from './quotes';
import {requests} from './requests';
import {reservations} from './reservations';
import {supportChannels} from './supportChannels';
import {surplus} from './surplus';
import {tickets} from './tickets';
import type {Timeline} from './timeline';
import {transfers} from './transfers';
import {units} from './units';
import {upcomingPickups} from './upcomingPickups';

/** Puts one part of the sample cooperative on the timeline. */
type Subject = (cooperative: Cooperative, timeline: Timeline) => void;

/** Events of the same moment run in this order. */
export const SUBJECTS: Subject[] = [
    members,
    units,
    supportChannels,
    balances,
    pastPickups,
    upcomingPickups,
    farms,
    devices,
    grants,
    ledger,
    commitments,
    reservations,
    transfers,
    requests,
    surplus,
    quotes,
    exchangeRates,
    news,
    tickets,
    grainStock,
    externalLinks,
    calendar,
    program,
];
