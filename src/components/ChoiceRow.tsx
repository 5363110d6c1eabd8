import type {ReactElement} from 'react';
import {Icon, type IconName} from './Icon';
import {Row, type RowProps} from './Row';
import {Touchable} from './Touchable';

type Role = 'radio' | 'checkbox';

interface ChoiceRowProps extends Pick<RowProps, 'leading' | 'title' | 'subtitle'> {
    role: Role;
    checked: boolean;
    onPress(): void;
}

const MARKS: Record<Role, {on: IconName; off: IconName}> = {
    radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
    checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
};

export function ChoiceRow({role, checked, onPress, ...row}: ChoiceRowProps): ReactElement {
    const mark = <Icon name={MARKS[role][checked ? 'on' : 'off']} color={checked ? 'primary' : 'outline'} size={26} />;
    return (
        <Touchable role={role} aria-checked={checked} onPress={onPress}>
            <Row {...row} accessory={mark} />
        </Touchable>
    );
}
