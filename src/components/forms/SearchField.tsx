import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTexts} from '../../hooks/useTexts';
import {SIZES} from '../../styles/theme';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Input} from './Input';

const MAX_LENGTH = 60;

interface SearchFieldProps {
    label: string;
    value: string;
    onChange(value: string): void;
}

export function SearchField({label, value, onChange}: SearchFieldProps): ReactElement {
    const texts = useTexts().common;
    return (
        <Card flush style={styles.box}>
            <Icon name="magnify" size={24} />
            <Input
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                maxLength={MAX_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
            />
            {value !== '' && <IconButton icon="close" label={texts.clearSearch} onPress={() => onChange('')} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    box: {flexDirection: 'row', alignItems: 'center', paddingLeft: 13, borderRadius: SIZES.fieldRadius},
});
