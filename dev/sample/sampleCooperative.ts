import type {Clock} from '../../domain/dates';
import type {Language} from '../../domain/languages';
import {issueActivationCode} from './accounts';
import {type Cooperative, emptyCooperative} from './cooperative';
import {NEWCOMER} from './people';
import {SUBJECTS} from './subjects';
import {newTimeline} from './timeline';

export interface SampleCooperative extends Cooperative {
    /** The newcomer's. */
    activationCode: string;
}

/** Dated from the clock's today. */
export async function sampleCooperative(clock: Clock, language: Language): Promise<SampleCooperative> {
    const timeline = newTimeline(clock);
    const cooperative = emptyCooperative(timeline.clock, language);

    for (const addSubject of SUBJECTS) {
        addSubject(cooperative, timeline);
    }
    await timeline.play();

    return {...cooperative, activationCode: await issueActivationCode(cooperative, NEWCOMER)};
}
