import type * as en from '../en';

export const externalContent: typeof en.externalContent = {
    title: 'Conteúdos externos',
    hint: 'Pesquisa, agronomia, publicações',
    keywords:
        'resultados de pesquisa ensaios plataforma agronômica publicações revista informativo documentos indicadores BI portal links site',
    ownSignIn: 'São outros sites, e alguns têm acesso próprio. Nunca digite neles sua senha do Tulha.',
    none: {
        title: 'Nenhuma plataforma ainda',
        hint: 'Pesquisas, publicações e outros sites da cooperativa aparecem aqui.',
    },
};

export const browser: typeof en.browser = {
    previousPage: 'Voltar uma página',
    openOutside: 'Abrir no navegador',
    cannotOpen: 'Nenhum navegador deste aparelho abriu a página.',
    copyAddress: 'Copiar endereço',
    failed: {title: 'A página não carregou', hint: 'O site pode estar fora do ar, ou o endereço pode não ser seguro.'},
    offlineHint: 'Esta página precisa de sinal. Tente de novo quando ele voltar.',
};
