import {MAX_OPEN_PICKUPS} from '../../../domain/seedPickups';
import {MIN_PASSWORD_LENGTH} from '../../../domain/signIn';
import type * as en from '../en';

const minutesText = (minutes: number): string => (minutes === 1 ? '1 minuto' : `${minutes} minutos`);

export const failures: typeof en.failures = {
    unreachable: 'O servidor da cooperativa não respondeu.',
    wrongCredentials: 'O número ou a senha não confere.',
    signedOut: 'Este acesso expirou. Entre de novo.',
    noAccess: 'Você não tem mais acesso a isto.',
    notFound: 'Não encontramos este registro.',
    invalid: 'Algum dado não foi aceito. Confira o que você preencheu.',
    slotFull: 'Esse horário acabou de lotar.',
    slotClosed: 'Esse horário não está mais aberto.',
    pastDeadline: 'O prazo para alterar ou cancelar esta retirada pelo aplicativo terminou.',
    wrongStatus: 'A situação mudou e não é mais possível fazer isto.',
    tooManyPickups: `Você já tem ${MAX_OPEN_PICKUPS} retiradas em aberto. Retire ou cancele uma antes.`,
    keyReused: 'Isto já foi enviado com outros dados. Feche o formulário e confira sua lista.',
    alreadyEnrolled: 'Já existe um autenticador cadastrado. Entre de novo.',
};

export const waiting: typeof en.waiting = {
    locked: minutes => `Muitas tentativas erradas. Bloqueado por ${minutesText(minutes)}.`,
    tooManyRequests: minutes => `Muitas tentativas. Tente de novo em ${minutesText(minutes)}.`,
};

export const fieldProblems: typeof en.fieldProblems = {
    required: 'Preencha este campo',
    invalid: 'Valor inválido',
    tooLong: 'Texto longo demais',
    tooShort: 'Texto curto demais',
    tooLarge: 'Valor alto demais',
    tooSmall: 'Valor baixo demais',
    outOfRange: 'Confira o ano',
    invalidNumber: 'Número inválido',
    wrongCode: 'Código errado. Confira no autenticador e tente de novo.',
    codeUsed: 'Este código já foi usado. Espere o próximo.',
    wrongPassword: 'Senha errada',
    passwordTooShort: `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres`,
    passwordCommon: 'Esta senha é comum demais. Escolha outra.',
    passwordPersonal: 'Não use o nome do aplicativo nem seu CPF ou CNPJ',
    notPositive: 'Informe um valor maior que zero',
    notWhole: 'Informe um número inteiro',
    tooManyDecimals: 'Use no máximo 3 casas decimais',
    invalidPlate: 'Digite a placa como ABC1234 ou ABC1D23',
};
