import type {Cooperative} from '../sample/cooperative';
import type {TaskRow} from '../server/panelState';

/** One thing that staff could do now. The panel draws it as a row with a button. */
export interface StaffTask extends TaskRow {
    /** Calls the real staff route. */
    run(): Promise<unknown>;
}

/** Lists the tasks of one subject. The panel asks every second, so keep it to a query or two. */
export type StaffAction = (cooperative: Cooperative) => Promise<StaffTask[]>;
