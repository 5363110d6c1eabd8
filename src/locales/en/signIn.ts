import {MIN_PASSWORD_LENGTH} from '../../../domain/signIn';

export const onboarding = {
    skip: 'Skip',
    next: 'Next',
    categories: {
        title: 'Your cooperative,\nin one place',
        text: 'Money in Financial, seed and harvest in Operational, your details in My Area.',
    },
    pickup: {
        title: 'Book your seed,\nskip the queue',
        text: 'See what is left on your contract and choose a time. The pass opens even with no signal.',
    },
    search: {
        title: 'Find anything\nby its name',
        text: 'Type “seed”, “diesel” or “statement” on Home and go straight there.',
    },
    security: {
        title: 'Only you,\nand those you choose',
        text: 'A 6-digit code guards your money. You decide what your family can see.',
    },
};

export const identity = {
    type: 'Sign in with',
    types: {individual: 'Individual number', company: 'Company number', registration: 'Registration'},
    labels: {
        individual: 'Individual number (CPF)',
        company: 'Company number (CNPJ)',
        registration: 'Registration number',
    },
};

export const signIn = {
    title: 'Sign in to your cooperative',
    password: 'Password',
    forgotPassword: 'Forgot password',
    continue: 'Continue',
    newHere: 'New here?',
    activate: 'Activate your account',
    activated: 'Your password is set. Sign in with it.',
    sessionEnded: 'Your session has ended. Sign in again.',
    signOut: 'Sign out',
    signOutQuestion: {
        title: 'Sign out?',
        message: 'Your saved balances and pickup passes will be removed from this phone.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
    },
};

export const activation = {
    purposes: {
        firstTime: {
            title: 'Activate your account',
            text: 'Enter the activation code that the cooperative gave you, and choose a password.',
        },
        password: {
            title: 'Forgot password',
            text: 'Ask the cooperative for an activation code. With it, you choose a new password here.',
        },
        authenticator: {
            title: 'Lost authenticator',
            text: 'Tell the cooperative that you lost it. Their activation code lets you set up a new one.',
        },
    },
    code: 'Activation code',
    newPassword: 'New password',
    passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters. A short sentence works well.`,
    submit: 'Set password',
    noMatch: 'The number or the activation code is wrong, or the code has expired.',
    askForCode: 'No code? Ask the cooperative',
};

export const secondFactor = {
    title: 'Enter your code',
    text: 'Open your authenticator app and type the 6 digits shown for Tulha.',
    idleText: 'You were away for a while. Type the 6 digits from your authenticator app to carry on where you were.',
    code: '6-digit code',
    verify: 'Verify',
    trust: 'Trust this device for 30 days',
    trustHint: 'Only on a phone that is yours',
    lost: 'I lost my authenticator',
    backToSignIn: 'Back to sign-in',
};

export const enrolment = {
    title: 'Set up your authenticator',
    text: 'Add Tulha to an authenticator app: open it here, scan the code or copy the key.',
    openApp: 'Open in authenticator app',
    noApp: 'No authenticator app was found. Install one from your app store, then try again.',
    qrCode: 'QR code for your authenticator app',
    copy: 'Copy key',
    copied: 'Key copied',
    thenType: 'Then type the 6 digits it shows',
};
