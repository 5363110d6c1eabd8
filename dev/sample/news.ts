import type {Cooperative} from './cooperative';
import {on, type Timeline} from './timeline';

const ARTICLES = [
    {
        code: 'soybean-dollar',
        workdaysAgo: 0,
        time: '08:15',
        en: {
            title: 'Soybean firms as the dollar passes R$ 5.40',
            paragraphs: [
                'A stronger dollar and steady demand at the port lifted soybean by one real a bag this morning, to R$ 128.50.',
                'Buyers are covering their next shipments before the bulk of the crop arrives. Freight usually rises at the peak of the harvest, which takes back part of any gain at the farm gate.',
                'The trading desk suggests selling in parts. Members with grain in storage can fix a price on weekdays, from 09:00 to 16:00.',
            ],
        },
        pt: {
            title: 'Soja sobe com o dólar acima de R$ 5,40',
            paragraphs: [
                'O dólar mais forte e a demanda firme no porto levaram a soja a R$ 128,50 nesta manhã, um real a mais por saca.',
                'Os compradores cobrem os próximos embarques antes do grosso da colheita. O frete costuma subir no pico da safra, o que tira parte do ganho na porteira.',
                'A mesa de comercialização sugere vender aos poucos. Quem tem grão depositado pode fixar o preço em dias úteis, das 9h às 16h.',
            ],
        },
    },
    {
        code: 'corn-supply',
        workdaysAgo: 0,
        time: '07:30',
        en: {
            title: 'Corn eases with feed mills well stocked',
            paragraphs: [
                'Feed mills in the region have bought for the coming weeks, and bids slipped to R$ 61.20 a bag.',
                'Attention now turns to the planting of the second crop. A late start would shorten supply and support prices.',
            ],
        },
        pt: {
            title: 'Milho recua com fábricas de ração abastecidas',
            paragraphs: [
                'As fábricas da região já compraram para as próximas semanas, e as ofertas caíram para R$ 61,20 a saca.',
                'A atenção agora vai para o plantio da safrinha. Um atraso reduziria a oferta e sustentaria os preços.',
            ],
        },
    },
    {
        code: 'wheat-premium',
        workdaysAgo: 1,
        time: '16:40',
        en: {
            title: 'Mills pay a premium for bread wheat',
            paragraphs: [
                'Lots with a test weight of 78 or more are earning up to R$ 4.00 a bag above the day’s quote.',
                'Ask your unit for the grading of the wheat that you have in storage.',
            ],
        },
        pt: {
            title: 'Moinhos pagam prêmio pelo trigo pão',
            paragraphs: [
                'Lotes com PH 78 ou mais recebem até R$ 4,00 por saca acima da cotação do dia.',
                'Peça à sua unidade a classificação do trigo que você tem depositado.',
            ],
        },
    },
    {
        code: 'fertiliser-barter',
        workdaysAgo: 3,
        time: '10:00',
        en: {
            title: 'Fertiliser costs fewer bags than a year ago',
            paragraphs: [
                'A tonne of 08-20-20 now takes 24 bags of soybean, against 27 at this time last year.',
                'Barter contracts for the next season are open at every unit.',
            ],
        },
        pt: {
            title: 'Adubo custa menos sacas do que há um ano',
            paragraphs: [
                'Uma tonelada de 08-20-20 vale hoje 24 sacas de soja, contra 27 na mesma época do ano passado.',
                'Os contratos de troca da próxima safra estão abertos em todas as unidades.',
            ],
        },
    },
];

export function news({office, language}: Cooperative, {at, workday}: Timeline): void {
    for (const {code, workdaysAgo, time, ...wordings} of ARTICLES) {
        const {title, paragraphs} = wordings[language];
        const article = {title, body: paragraphs.join('\n\n')};
        at(on(workday(-workdaysAgo), time), () => office.put(`/admin/news/${code}`, article));
    }
}
