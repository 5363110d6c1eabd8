import type {ReactElement} from 'react';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import type {ColorName} from '../../../styles/theme';
import {decimalsFor} from './figures';

function lookOf(percent: number): {sign: string; color: ColorName} {
    if (percent === 0) {
        return {sign: '', color: 'muted'};
    }
    return percent > 0 ? {sign: '+', color: 'primary'} : {sign: '−', color: 'error'};
}

export function Change({percent}: {percent: number}): ReactElement {
    const formats = useFormats();
    const {sign, color} = lookOf(percent);
    const size = formats.fixed(Math.abs(percent), decimalsFor(percent, 1));
    return <Text variant="label" color={color}>{`${sign}${size}%`}</Text>;
}
