import {type GrantFunction, inUsualOrder} from '../../../domain/grants';
import type {Language} from '../../../domain/languages';
import type {Notice} from '../notifications/notifier';

const FUNCTION_NAMES: Record<Language, Record<GrantFunction, string>> = {
    en: {harvest_loads: 'harvest loads', statement: 'statement', fund_request: 'fund requests'},
    pt: {harvest_loads: 'cargas da safra', statement: 'extrato', fund_request: 'solicitações de recursos'},
};

function listed(functions: GrantFunction[], language: Language): string {
    const names = inUsualOrder(functions).map(grantFunction => FUNCTION_NAMES[language][grantFunction]);
    return new Intl.ListFormat(language).format(names);
}

export function accessGiven(granteeName: string, functions: GrantFunction[]): Notice {
    return {
        en: {title: `${granteeName} has access to your account`, body: `You now share ${listed(functions, 'en')}.`},
        pt: {
            title: `${granteeName} tem acesso à sua conta`,
            body: `Agora você compartilha ${listed(functions, 'pt')}.`,
        },
        link: 'access',
    };
}

export function accessReceived(holderName: string, functions: GrantFunction[]): Notice {
    return {
        en: {title: 'Access shared with you', body: `${holderName} now shares ${listed(functions, 'en')} with you.`},
        pt: {
            title: 'Acesso compartilhado com você',
            body: `${holderName} agora compartilha ${listed(functions, 'pt')} com você.`,
        },
        link: 'access',
    };
}

export function accessRevoked(granteeName: string): Notice {
    return {
        en: {title: 'Access revoked', body: `${granteeName} no longer has access to your account.`},
        pt: {title: 'Acesso revogado', body: `${granteeName} não tem mais acesso à sua conta.`},
        link: 'access',
    };
}

export function accessLost(holderName: string): Notice {
    return {
        en: {title: 'Access ended', body: `${holderName} no longer shares anything with you.`},
        pt: {title: 'Acesso encerrado', body: `${holderName} não compartilha mais nada com você.`},
        link: 'access',
    };
}
