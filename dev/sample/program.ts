import type {Cooperative} from './cooperative';
import {on, type Timeline} from './timeline';

const PAGE = {
    en: {
        title: 'Living Soil Program',
        sections: [
            {
                title: 'What it is',
                body: 'A three-year plan of crop rotation and cover crops for your fields, drawn up with your agronomist.',
            },
            {
                title: 'What you get',
                body: '• A free soil analysis every year\n• 15% off cover crop seed\n• R$ 2.00 more a bag on certified soybean',
            },
            {
                title: 'Who can join',
                body: 'Any member who delivered grain in the last two harvests, with an area of any size.',
            },
            {title: 'How to join', body: 'Talk to the agronomist at your unit.\n\nThe first visit is within 30 days.'},
        ],
    },
    pt: {
        title: 'Programa Solo Vivo',
        sections: [
            {
                title: 'O que é',
                body: 'Um plano de três anos de rotação e plantas de cobertura para seus talhões, feito com seu agrônomo.',
            },
            {
                title: 'O que você ganha',
                body: '• Uma análise de solo grátis por ano\n• 15% de desconto em sementes\n• R$ 2,00 a mais por saca certificada',
            },
            {
                title: 'Quem pode participar',
                body: 'Todo cooperado que entregou grãos nas duas últimas safras, com área de qualquer tamanho.',
            },
            {
                title: 'Como participar',
                body: 'Fale com o agrônomo da sua unidade.\n\nA primeira visita é em até 30 dias.',
            },
        ],
    },
};

export function program({office, language}: Cooperative, {at, workday}: Timeline): void {
    at(on(workday(-20), '11:00'), () => office.put('/admin/program', PAGE[language]));
}
