import type {Question} from '../../services/services';

export const security = {
    title: 'Security',
    hint: 'Password, 2FA and devices',
    keywords: 'change password authenticator two-factor 2fa code trusted device new lost stolen phone sign out logout',
    signOutEverywhere: 'Sign out everywhere',
    signOutQuestion: {
        title: 'Sign out everywhere?',
        message: 'Every device, this one included, will need your password and a code to sign in again.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Cancel',
    },
};

export const trustedDevices = {
    title: 'Trusted devices',
    explanation: 'These sign in with your password alone. Transfers and security changes still ask for a code.',
    none: {title: 'No trusted devices', subtitle: 'Every sign-in asks for your 6-digit code.'},
    thisDevice: 'This device',
    unnamed: 'Unnamed device',
    until: (date: string): string => `Trusted until ${date}`,
    remove: (device: string): string => `Remove ${device}`,
    removing: 'Removing…',
    removeQuestion: (device: string): Question => ({
        title: `Stop trusting ${device}?`,
        message: 'Its next sign-in will ask for a code. If it was lost or stolen, use “Sign out everywhere” as well.',
        confirmLabel: 'Remove',
        cancelLabel: 'Keep',
    }),
};

export const passwordChange = {
    title: 'Change password',
    hint: 'Signs out your other devices',
    intro: {
        title: 'Choose a new password',
        text: 'You stay signed in on this phone. Your other devices will be signed out.',
    },
    currentPassword: 'Current password',
    mayHaveChanged: 'Wrong password. Your earlier try may have gone through, so try the new one here.',
    purpose: 'This changes your password.',
    changed: {
        title: 'Password changed',
        hint: 'Your other devices were signed out. The next sign-in asks for the new password and a code.',
    },
};

export const factorReset = {
    title: 'Reset 2FA',
    hint: 'Move to a new authenticator',
    intro: {
        title: 'Confirm that it is you',
        text: 'You need your password and a code from your current authenticator. It works until you confirm the new one.',
    },
    lost: 'Lost your authenticator? The cooperative can give you an activation code.',
    purpose: 'First, a code from your current authenticator.',
    startAgain: 'Start again',
    changed: {
        title: 'Authenticator changed',
        hint: 'Codes from the old one no longer work, and your other devices were signed out.',
    },
};
