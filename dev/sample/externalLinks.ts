import type {Cooperative} from './cooperative';
import type {Timeline} from './timeline';

const PLATFORMS = [
    {
        topic: 'research',
        en: {title: 'Research results', description: 'Variety and fungicide trials, season by season'},
        pt: {title: 'Resultados de pesquisa', description: 'Ensaios de cultivares e fungicidas, safra a safra'},
    },
    {
        topic: 'agronomy',
        en: {title: 'Agronomic platform', description: 'Field maps, soil tests and disease alerts'},
        pt: {title: 'Plataforma agronômica', description: 'Mapas de talhões, análises de solo e alertas'},
    },
    {
        topic: 'publications',
        en: {title: 'Official publications', description: 'Magazine, bylaws and annual report'},
        pt: {title: 'Publicações oficiais', description: 'Revista, estatuto e relatório anual'},
    },
    {
        topic: 'figures',
        en: {title: 'Business intelligence', description: "Your yields and costs beside the region's"},
        pt: {title: 'Portal de indicadores', description: 'Sua produtividade e seus custos na região'},
    },
];

export function externalLinks({office, language}: Cooperative, {at, beginning}: Timeline): void {
    for (const [order, {topic, ...wording}] of PLATFORMS.entries()) {
        const link = {...wording[language], url: `https://${topic}.cooperative.example`, order, topic};
        at(beginning, () => office.put(`/admin/links/${topic}`, link));
    }
}
