import type {Cooperative} from './cooperative';
import {on, type Timeline} from './timeline';

const EVENTS = [
    {
        workdays: -16,
        time: '19:30',
        en: {title: "Members' dinner", place: 'Main hall, Serra Alta'},
        pt: {title: 'Jantar dos cooperados', place: 'Salão principal, Serra Alta'},
    },
    {
        workdays: -2,
        time: '08:00',
        en: {title: 'Sprayer calibration course', place: 'Rio Bonito unit'},
        pt: {title: 'Curso de regulagem de pulverizadores', place: 'Unidade Rio Bonito'},
    },
    {
        workdays: 5,
        time: '08:30',
        en: {
            title: 'Soybean field day',
            place: 'Research farm, Serra Alta',
            description: 'Twelve varieties side by side. Lunch is on us.',
        },
        pt: {
            title: 'Dia de campo da soja',
            place: 'Fazenda experimental, Serra Alta',
            description: 'Doze cultivares lado a lado, com almoço.',
        },
    },
    {
        workdays: 9,
        time: '14:00',
        en: {title: 'Young members: farm succession', place: 'Campo Verde unit'},
        pt: {title: 'Jovens cooperados: sucessão familiar', place: 'Unidade Campo Verde'},
    },
    {
        workdays: 9,
        time: '19:00',
        en: {title: 'Grain market outlook', place: 'Main hall, Serra Alta'},
        pt: {title: 'Perspectivas do mercado de grãos', place: 'Salão principal, Serra Alta'},
    },
    {
        workdays: 16,
        time: '09:00',
        en: {title: 'Getting the combine ready', place: 'Vale do Pinhão unit'},
        pt: {title: 'Revisão da colheitadeira', place: 'Unidade Vale do Pinhão'},
    },
    {
        workdays: 31,
        time: '09:00',
        en: {
            title: 'Annual general assembly',
            place: 'Main hall, Serra Alta',
            description: 'Vote on the accounts and the surplus.',
        },
        pt: {
            title: 'Assembleia geral ordinária',
            place: 'Salão principal, Serra Alta',
            description: 'Votação das contas e da destinação das sobras.',
        },
    },
];

const INVITATION = {
    en: {title: 'Come to the soybean field day', body: 'See twelve varieties side by side at the research farm.'},
    pt: {title: 'Venha ao dia de campo da soja', body: 'Veja doze cultivares lado a lado na fazenda experimental.'},
};

export function calendar({office, language}: Cooperative, {at, beginning, day, workday}: Timeline): void {
    for (const [index, {workdays, time, ...wording}] of EVENTS.entries()) {
        const event = {...wording[language], start: on(workday(workdays), time).toISO()};
        at(beginning, () => office.put(`/admin/events/event-${index + 1}`, event));
    }
    at(on(day(-1), '10:15'), () =>
        office.post('/admin/notifications', {...INVITATION[language], link: 'calendar', everyone: true}),
    );
}
