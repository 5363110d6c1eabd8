import type {SupportChannel} from '../../domain/supportChannels';
import type {Cooperative} from './cooperative';
import type {Timeline} from './timeline';

const CHANNELS: SupportChannel[] = [
    {code: 'member-desk', kind: 'phone', label: 'Member desk', value: '(42) 5550-0100'},
    {code: 'member-mail', kind: 'email', label: 'Member desk by e-mail', value: 'members@cooperative.example'},
    {code: 'seed-warehouse', kind: 'phone', label: 'Seed warehouse', value: '(42) 5550-0120'},
    {code: 'technical-advice', kind: 'phone', label: 'Agronomist on call', value: '(42) 95550-0140'},
];

export function supportChannels({office}: Cooperative, {at, beginning}: Timeline): void {
    for (const {code, ...channel} of CHANNELS) {
        at(beginning, () => office.put(`/admin/support-channels/${code}`, channel));
    }
}
