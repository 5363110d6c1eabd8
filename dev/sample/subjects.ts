import {balances} from './balances';
import type {Cooperative} from './cooperative';
import {members} from './members';
import {pastPickups} from './pastPickups';
import {supportChannels} from './supportChannels';
import type {Timeline} from './timeline';
import {units} from './units';
import {upcomingPickups} from './upcomingPickups';

/** Puts one part of the sample cooperative on the timeline. */
type Subject = (cooperative: Cooperative, timeline: Timeline) => void;

/** Events of the same moment run in this order. */
export const SUBJECTS: Subject[] = [members, units, supportChannels, balances, pastPickups, upcomingPickups];
