import {profileSubjects} from '../lists/profile';
import {accessSubjects} from '../lists/access';
import {moneySubjects} from '../lists/money';
import {requestsSubjects} from '../lists/requests';
import {marketSubjects} from '../lists/market';
import {harvestSubjects} from '../lists/harvest';
import {cooperativeSubjects} from '../lists/cooperative';
import {balances} from './balances';
import type {Cooperative} from './cooperative';
import {members} from './members';
import {pastPickups} from './pastPickups';
import {supportChannels} from './supportChannels';
import type {Timeline} from './timeline';
import {units} from './units';
import {upcomingPickups} from './upcomingPickups';

/** Puts one part of the sample cooperative on the timeline. */
export type Subject = (cooperative: Cooperative, timeline: Timeline) => void;

/** Events of the same moment run in this order. */
export const SUBJECTS: Subject[] = [
    members,
    units,
    supportChannels,
    balances,
    pastPickups,
    upcomingPickups,
    ...profileSubjects,
    ...accessSubjects,
    ...moneySubjects,
    ...requestsSubjects,
    ...marketSubjects,
    ...harvestSubjects,
    ...cooperativeSubjects,
];
