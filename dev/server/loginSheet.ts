import {NEWCOMER, PASSWORD, type Person, TEST_LOGINS} from '../sample/people';

function entry({name, registration, taxId}: Person, note: string, secret: string): string {
    return `  ${name} (${note.toLowerCase()})\n    registration ${registration}, tax number ${taxId}\n    ${secret}`;
}

/** For the terminal, since someone who runs the app on a real phone has no panel beside it. */
export function loginSheet(activationCode: string): string {
    return [
        `\nTest logins, all with the password "${PASSWORD}":\n`,
        ...TEST_LOGINS.map(login => entry(login, login.note, `TOTP secret ${login.totpSecret}`)),
        entry(NEWCOMER, 'not yet activated', `activation code ${activationCode}`),
    ].join('\n');
}
