import type {Language} from '../../domain/languages';
import {type Profile, profileSchema} from '../../domain/members';
import {memberRequestSchema} from '../../domain/requests';
import type {Cooperative} from './cooperative';
import {HELENA, MARTA, OTTO, type Person} from './people';
import {on, type Timeline} from './timeline';

const PURPOSES = {
    'crop-costs': {en: 'Crop costs', pt: 'Custeio da lavoura'},
    'grain-advance': {en: 'Advance on stored grain', pt: 'Adiantamento sobre grãos depositados'},
    machinery: {en: 'Machinery and repairs', pt: 'Máquinas e consertos'},
    buildings: {en: 'Farm buildings', pt: 'Benfeitorias'},
    household: {en: 'Household expenses', pt: 'Despesas da família'},
};

interface SampleRequest {
    person: Person;
    daysAgo: number;
    path: string;
    body(helena: Profile, day: Timeline['day']): object;
    /** Staff make one a day, starting the day after. */
    moves: Array<{status: string; staffNote?: Record<Language, string>}>;
}

const REQUESTS: SampleRequest[] = [
    {
        person: HELENA,
        daysAgo: 96,
        path: '/fund-requests',
        body: (_helena, day) => ({amountCents: 12_000_000, purpose: 'crop-costs', desiredDate: day(-94)}),
        moves: [{status: 'approved'}, {status: 'paid'}],
    },
    {
        person: HELENA,
        daysAgo: 48,
        path: '/fund-requests',
        body: (_helena, day) => ({amountCents: 38_000_000, purpose: 'buildings', desiredDate: day(-20)}),
        moves: [
            {
                status: 'rejected',
                staffNote: {
                    en: 'We need the builder’s estimate first. Bring it to your unit.',
                    pt: 'Precisamos antes do orçamento da obra. Leve-o à sua unidade.',
                },
            },
        ],
    },
    {
        person: MARTA,
        daysAgo: 9,
        path: '/fund-requests',
        body: (helena, day) => ({
            amountCents: 4_500_000,
            purpose: 'machinery',
            desiredDate: day(8),
            holderId: helena.id,
        }),
        moves: [],
    },
    {
        person: HELENA,
        daysAgo: 41,
        path: '/fuel-requests',
        body: ({farms}) => ({fuelType: 'gasoline', litres: 200, mode: 'pickup', farmId: farms[1]?.id}),
        moves: [{status: 'scheduled'}, {status: 'delivered'}],
    },
    {
        person: HELENA,
        daysAgo: 3,
        path: '/fuel-requests',
        body: ({farms}) => ({fuelType: 'diesel_s10', litres: 5000, mode: 'delivery', farmId: farms[0]?.id}),
        moves: [
            {
                status: 'scheduled',
                staffNote: {
                    en: 'The tanker comes next Monday, between 8:00 and 11:00.',
                    pt: 'O caminhão passa na próxima segunda, entre 8h e 11h.',
                },
            },
        ],
    },
    {
        person: HELENA,
        daysAgo: 1,
        path: '/fuel-requests',
        body: ({farms}) => ({fuelType: 'diesel_s500', litres: 1500, mode: 'delivery', farmId: farms[1]?.id}),
        moves: [],
    },
    {
        person: HELENA,
        daysAgo: 130,
        path: '/update-requests',
        body: () => ({changes: {email: HELENA.email}}),
        moves: [{status: 'applied'}],
    },
    {
        person: MARTA,
        daysAgo: 14,
        path: '/update-requests',
        body: () => ({changes: {address: 'Rua dos Ipês, 90, Guarapuava, PR'}}),
        moves: [
            {
                status: 'rejected',
                staffNote: {
                    en: 'Please bring a proof of address to your unit.',
                    pt: 'Leve um comprovante de endereço à sua unidade.',
                },
            },
        ],
    },
    {person: OTTO, daysAgo: 2, path: '/update-requests', body: () => ({changes: {phone: '42 95550-0771'}}), moves: []},
];

export function requests({office, member, language}: Cooperative, {at, beginning, day}: Timeline): void {
    for (const [code, label] of Object.entries(PURPOSES)) {
        at(beginning, () => office.put(`/admin/fund-purposes/${code}`, {label: label[language]}));
    }

    for (const {person, daysAgo, path, body, moves} of REQUESTS) {
        at(on(day(-daysAgo), '08:35'), async () => {
            const helena = profileSchema.parse(await member(HELENA).get('/me'));
            const {id} = memberRequestSchema.parse(await member(person).post(path, body(helena, day)));
            moves.forEach(({status, staffNote}, index) => {
                const move = {status, staffNote: staffNote?.[language]};
                at(on(day(index + 1 - daysAgo), '14:10'), () => office.patch(`/admin${path}/${id}`, move));
            });
        });
    }
}
