import {MIN_PASSWORD_LENGTH} from '../../../domain/signIn';
import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
    skip: 'Pular',
    next: 'Avançar',
    categories: {
        title: 'Sua cooperativa\nem um só lugar',
        text: 'Dinheiro no Financeiro, sementes e safra no Operacional, seus dados em Minha Área.',
    },
    pickup: {
        title: 'Agende a semente\ne evite a fila',
        text: 'Veja o saldo do seu contrato e escolha um horário. O comprovante abre mesmo sem sinal.',
    },
    search: {
        title: 'Encontre tudo\npelo nome',
        text: 'Digite “semente”, “diesel” ou “extrato” no Início e vá direto ao ponto.',
    },
    security: {
        title: 'Só você\ne quem você escolher',
        text: 'Um código de 6 dígitos protege seu dinheiro. Você decide o que a família pode ver.',
    },
};

export const identity: typeof en.identity = {
    type: 'Entrar com',
    types: {individual: 'CPF', company: 'CNPJ', registration: 'Matrícula'},
    labels: {individual: 'Número do CPF', company: 'Número do CNPJ', registration: 'Número da matrícula'},
};

export const signIn: typeof en.signIn = {
    title: 'Entre na sua cooperativa',
    password: 'Senha',
    forgotPassword: 'Esqueci a senha',
    continue: 'Continuar',
    newHere: 'Primeiro acesso?',
    activate: 'Ative sua conta',
    activated: 'Sua senha foi definida. Entre com ela.',
    sessionEnded: 'Sua sessão terminou. Entre de novo.',
    signOut: 'Sair da conta',
    signOutQuestion: {
        title: 'Sair da conta?',
        message: 'Os saldos e comprovantes de retirada salvos serão apagados deste celular.',
        confirmLabel: 'Sair',
        cancelLabel: 'Continuar na conta',
    },
};

export const activation: typeof en.activation = {
    purposes: {
        firstTime: {
            title: 'Ative sua conta',
            text: 'Digite o código de ativação que a cooperativa entregou e escolha uma senha.',
        },
        password: {
            title: 'Esqueci a senha',
            text: 'Peça um código de ativação à cooperativa. Com ele, você escolhe uma nova senha aqui.',
        },
        authenticator: {
            title: 'Perdi o autenticador',
            text: 'Avise a cooperativa da perda. Com o código de ativação, você cadastra um novo.',
        },
    },
    code: 'Código de ativação',
    newPassword: 'Nova senha',
    passwordHint: `Pelo menos ${MIN_PASSWORD_LENGTH} caracteres. Uma frase curta funciona bem.`,
    submit: 'Definir senha',
    noMatch: 'O número ou o código de ativação não confere, ou o código venceu.',
    askForCode: 'Sem código? Peça à cooperativa',
};

export const secondFactor: typeof en.secondFactor = {
    title: 'Digite seu código',
    text: 'Abra o aplicativo autenticador e digite os 6 dígitos do Tulha.',
    idleText: 'Você ficou um tempo fora. Digite os 6 dígitos do autenticador para continuar de onde parou.',
    code: 'Código de 6 dígitos',
    verify: 'Verificar',
    trust: 'Confiar neste aparelho por 30 dias',
    trustHint: 'Só se o celular for seu',
    lost: 'Perdi meu autenticador',
    backToSignIn: 'Voltar à entrada',
};

export const enrolment: typeof en.enrolment = {
    title: 'Cadastre o autenticador',
    text: 'Adicione o Tulha a um aplicativo autenticador: abra por aqui, leia o QR code ou copie a chave.',
    openApp: 'Abrir no autenticador',
    noApp: 'Nenhum autenticador foi encontrado. Instale um pela loja de aplicativos e tente de novo.',
    qrCode: 'QR code para o aplicativo autenticador',
    copy: 'Copiar chave',
    copied: 'Chave copiada',
    thenType: 'Depois digite os 6 dígitos',
};
