import {type ReactElement, useState} from 'react';
import {SECOND} from '../../domain/dates';
import {PASSWORD} from '../sample/people';
import type {LoginRow} from '../server/panelState';

export function Logins({logins}: {logins: LoginRow[]}): ReactElement {
    return (
        <section>
            <h2>Test logins</h2>
            <p>
                Click a value to copy it. Password: <Copyable value={PASSWORD} />
            </p>
            <ul className="card">
                {logins.map(login => (
                    <li key={login.registration}>
                        <div>
                            <strong>{login.name}</strong> {login.note}
                            <div>
                                <Copyable value={login.taxId} /> · Reg. <Copyable value={login.registration} />
                            </div>
                        </div>
                        <Codes login={login} />
                    </li>
                ))}
            </ul>
        </section>
    );
}

function Codes({login: {nextCode, enrolmentCode, activationCode}}: {login: LoginRow}): ReactElement {
    const hasAuthenticator = nextCode !== null || enrolmentCode !== null;
    return (
        <div className="codes">
            {nextCode && 'code' in nextCode && <Code name="2FA code" value={nextCode.code} />}
            {nextCode && 'waitSeconds' in nextCode && (
                <>
                    Next code in <strong>{nextCode.waitSeconds} s</strong>
                </>
            )}
            {enrolmentCode && <Code name="Set-up code" value={enrolmentCode} />}
            {activationCode && !hasAuthenticator && <Code name="Activation code" value={activationCode} />}
        </div>
    );
}

function Code({name, value}: {name: string; value: string}): ReactElement {
    return (
        <>
            {name} <Copyable value={value} />
        </>
    );
}

function Copyable({value}: {value: string}): ReactElement {
    const [copied, setCopied] = useState(false);

    async function copy(): Promise<void> {
        await navigator.clipboard.writeText(value);
        setCopied(true);
        setTimeout(() => setCopied(false), SECOND);
    }

    return (
        <button className="plain-button copyable" title="Copy" data-copied={copied} onClick={copy}>
            {value}
        </button>
    );
}
