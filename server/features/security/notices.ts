import type {Notice} from '../notifications/notifier';

function securityNotice({en, pt}: Omit<Notice, 'link'>): Notice {
    return {
        en: {title: en.title, body: `${en.body} If this was not you, contact the cooperative now.`},
        pt: {title: pt.title, body: `${pt.body} Se não foi você, fale agora com a cooperativa.`},
        link: 'security',
    };
}

export const PASSWORD_CHANGED = securityNotice({
    en: {title: 'Password changed', body: 'Your password was changed and your other devices were signed out.'},
    pt: {title: 'Senha alterada', body: 'Sua senha foi alterada e seus outros aparelhos foram desconectados.'},
});

export const ACCOUNT_RECOVERED = securityNotice({
    en: {title: 'New password set', body: 'An activation code was used to set a new password.'},
    pt: {title: 'Nova senha criada', body: 'Um código de ativação foi usado para criar uma nova senha.'},
});

export const FACTOR_CHANGED = securityNotice({
    en: {title: 'Authenticator changed', body: 'Codes from your previous authenticator no longer work.'},
    pt: {title: 'Autenticador alterado', body: 'Os códigos do autenticador anterior não valem mais.'},
});

export const SIGNED_OUT_EVERYWHERE = securityNotice({
    en: {title: 'Signed out everywhere', body: 'All your devices were signed out and are no longer trusted.'},
    pt: {
        title: 'Aparelhos desconectados',
        body: 'Todos os seus aparelhos saíram da conta e deixaram de ser confiáveis.',
    },
});

export function deviceRemoved(label: string | null): Notice {
    return securityNotice({
        en: {title: 'Trusted device removed', body: `${label ?? 'A device'} now needs a code to sign in.`},
        pt: {
            title: 'Aparelho confiável removido',
            body: `${label ?? 'Um aparelho'} agora precisa de código para entrar.`,
        },
    });
}
