import {type ReactElement, useState} from 'react';
import logo from '../../assets/logo.svg';
import {type PhoneSettings, phoneSettings, savePhoneSettings} from '../phoneSettings';
import {Logins} from './Logins';
import {StaffTasks} from './StaffTasks';
import {Switches} from './Switches';
import {useDevServer} from './useDevServer';

export function Preview(): ReactElement {
    const {state, problem, send} = useDevServer();
    const [settings, setSettings] = useState(phoneSettings);

    function changeSettings(change: Partial<PhoneSettings>): void {
        savePhoneSettings({...settings, ...change});
        setSettings(phoneSettings());
    }

    function startOver(): void {
        changeSettings({offline: false, locationDenied: false, notificationsDenied: false});
        send('start-over', {portuguese: settings.portuguese});
    }

    // A new key is a cold start, which a phone also makes when its language changes.
    const launchKey = `${state?.cooperativeId} ${settings.portuguese}`;

    return (
        <main className="preview" data-dark={settings.dark}>
            <div className="phone">{state && <iframe key={launchKey} title="Tulha" src="/app.html" />}</div>
            <div className="panel">
                <header>
                    <img src={logo} alt="" />
                    <h1>Tulha preview</h1>
                    <button className="tinted-button" onClick={startOver}>
                        Start over
                    </button>
                </header>
                {problem && <p role="alert">{problem}</p>}
                {state && (
                    <>
                        <Logins logins={state.logins} />
                        <Switches
                            settings={settings}
                            serverMode={state.serverMode}
                            onSettings={changeSettings}
                            onServerMode={mode => send('server-mode', {mode})}
                        />
                        <StaffTasks tasks={state.tasks} onRun={id => send('staff-task', {id})} />
                    </>
                )}
            </div>
        </main>
    );
}
