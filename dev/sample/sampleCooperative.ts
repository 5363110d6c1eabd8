import type {Clock} from '../../domain/dates';
import {type Cooperative, emptyCooperative} from './cooperative';
import {newTimeline} from './timeline';

export async function sampleCooperative(clock: Clock): Promise<Cooperative> {
    const timeline = newTimeline(clock);
    const cooperative = emptyCooperative(timeline.clock);
    await timeline.play();
    return cooperative;
}
