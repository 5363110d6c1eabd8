import type * as en from '../en';

export const surplus: typeof en.surplus = {
    title: 'Demonstrativo de sobras',
    hint: 'Sua parte no resultado do ano',
    keywords: 'relatório distribuição rateio retorno exercício lucro imposto de renda contador pdf',
    none: {
        title: 'Nenhum demonstrativo ainda',
        hint: 'Sua parte aparece aqui quando a cooperativa distribui as sobras de um exercício.',
    },
    year: 'Exercício',
    shareOf: year => `Suas sobras de ${year}`,
    gross: 'Antes das deduções',
    deductions: 'Deduções',
    byActivity: 'Por atividade',
    exportPdf: 'Exportar em PDF',
    couldNotShare: 'Não foi possível compartilhar o arquivo. Veja se o celular tem espaço livre.',
};
