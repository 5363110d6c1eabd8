import type * as en from '../en';

export const profile: typeof en.profile = {
    title: 'Perfil',
    hint: 'Seus documentos, contatos e propriedades',
    keywords: 'meus dados cadastro nome matrícula cpf cnpj fazenda sítio propriedade área hectares',
    registration: 'Matrícula',
    registrationOf: registration => `Matrícula ${registration}`,
    kinds: {individual: 'Pessoa física', company: 'Pessoa jurídica'},
    taxIds: {individual: 'CPF', company: 'CNPJ'},
    contacts: 'Contatos',
    farms: 'Propriedades',
    totalArea: hectares => `${hectares} ha no total`,
    noFarms: {title: 'Nenhuma propriedade cadastrada', subtitle: 'É a cooperativa que as inclui na sua matrícula.'},
};

export const privacyPolicy: typeof en.privacyPolicy = {
    title: 'Política de privacidade',
    cannotOpen: url => `Nenhum navegador abriu. A política está em ${url}`,
};
