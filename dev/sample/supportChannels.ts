import type {Cooperative} from './cooperative';
import type {Timeline} from './timeline';

const CHANNELS = [
    {
        code: 'member-desk',
        kind: 'phone',
        label: {en: 'Member desk', pt: 'Atendimento ao cooperado'},
        value: '(42) 5550-0100',
    },
    {
        code: 'member-mail',
        kind: 'email',
        label: {en: 'Member desk by e-mail', pt: 'Atendimento por e-mail'},
        value: 'members@cooperative.example',
    },
    {
        code: 'seed-warehouse',
        kind: 'phone',
        label: {en: 'Seed warehouse', pt: 'Armazém de sementes'},
        value: '(42) 5550-0120',
    },
    {
        code: 'technical-advice',
        kind: 'phone',
        label: {en: 'Agronomist on call', pt: 'Agrônomo de plantão'},
        value: '(42) 95550-0140',
    },
];

export function supportChannels({office, language}: Cooperative, {at, beginning}: Timeline): void {
    for (const {code, label, ...channel} of CHANNELS) {
        at(beginning, () => office.put(`/admin/support-channels/${code}`, {...channel, label: label[language]}));
    }
}
