import {sessions} from '../../server/features/sessions/sessions';
import {trustedDevices} from '../../server/features/sessions/trustedDevices';
import type {Cooperative} from './cooperative';
import {HELENA} from './people';
import {memberIdOf} from './sessions';
import {on, type Timeline} from './timeline';

const HELENAS_DEVICES = [
    {label: 'Galaxy Tab A9', daysAgo: 19},
    {label: 'moto g84', daysAgo: 4},
];

export function devices({context, language}: Cooperative, {at, day}: Timeline): void {
    for (const {label, daysAgo} of HELENAS_DEVICES) {
        at(on(day(-daysAgo), '20:10'), async () => {
            const session = sessions(context).start({memberId: memberIdOf(context, HELENA), deviceId: null, language});
            trustedDevices(context).trust(session, label);
        });
    }
}
