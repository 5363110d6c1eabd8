import type {ReactElement} from 'react';
import {type GrantFunction, inUsualOrder} from '../../../../domain/grants';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTexts} from '../../../hooks/useTexts';

interface FunctionSwitchProps {
    grantFunction: GrantFunction;
    subtitle?: string;
    chosen: GrantFunction[];
    onChange(chosen: GrantFunction[]): void;
}

export function FunctionSwitch({grantFunction, subtitle, chosen, onChange}: FunctionSwitchProps): ReactElement {
    const texts = useTexts().grants;
    const others = chosen.filter(each => each !== grantFunction);
    return (
        <SwitchRow
            title={texts.functions[grantFunction].permission}
            subtitle={subtitle}
            value={chosen.includes(grantFunction)}
            onChange={isOn => onChange(isOn ? inUsualOrder([...others, grantFunction]) : others)}
        />
    );
}
