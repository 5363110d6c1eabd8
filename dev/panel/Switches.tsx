import type {ReactElement} from 'react';
import type {PhoneSettings} from '../phoneSettings';
import type {ServerMode} from '../server/panelState';

interface SwitchesProps {
    settings: PhoneSettings;
    serverMode: ServerMode;
    onSettings(change: Partial<PhoneSettings>): void;
    onServerMode(mode: ServerMode): void;
}

interface Binding {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function Switches({settings, serverMode, onSettings, onServerMode}: SwitchesProps): ReactElement {
    const phone = (setting: keyof PhoneSettings): Binding => ({
        isOn: settings[setting],
        onChange: isOn => onSettings({[setting]: isOn}),
    });
    const server = (mode: ServerMode): Binding => ({
        isOn: serverMode === mode,
        onChange: isOn => onServerMode(isOn ? mode : 'normal'),
    });

    return (
        <section>
            <h2>Phone and server</h2>
            <div className="card switches">
                <Switch label="Dark" {...phone('dark')} />
                <Switch label="Portuguese" {...phone('portuguese')} />
                <Switch label="Deny location" {...phone('locationDenied')} />
                <Switch label="Deny notifications" {...phone('notificationsDenied')} />
                <Switch label="Offline" {...phone('offline')} />
                <Switch label="Slow server" {...server('slow')} />
                <Switch label="Server down" {...server('down')} />
            </div>
        </section>
    );
}

function Switch({label, isOn, onChange}: Binding & {label: string}): ReactElement {
    return (
        <label>
            <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
            {label}
        </label>
    );
}
