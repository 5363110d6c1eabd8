import {phoneSettings} from '../phoneSettings';

const en = {
    languageTag: 'en-US',
    back: 'Back',
    close: 'Close',
    share: 'Share',
    openPdf: 'Open PDF',
    opensAnotherApp: 'A phone opens this in another app',
    opensMaps: 'A phone opens its maps app here',
    refreshing: 'Refreshing',
    samplePage: (number: number): string => `Sample page ${number}`,
    samplePageNote: 'A phone shows the real site here. The preview loads no address.',
    nextPage: 'Next page',
    previousPage: 'Previous page',
};

const pt: typeof en = {
    languageTag: 'pt-BR',
    back: 'Voltar',
    close: 'Fechar',
    share: 'Compartilhar',
    openPdf: 'Abrir PDF',
    opensAnotherApp: 'O celular abre isto em outro aplicativo',
    opensMaps: 'O celular abre o aplicativo de mapas aqui',
    refreshing: 'Atualizando',
    samplePage: number => `Página de exemplo ${number}`,
    samplePageNote: 'O celular mostra o site de verdade aqui. A prévia não carrega nenhum endereço.',
    nextPage: 'Próxima página',
    previousPage: 'Página anterior',
};

/** What the phone itself says, in the language that it had at launch. */
export const SYSTEM_TEXTS = phoneSettings().portuguese ? pt : en;
