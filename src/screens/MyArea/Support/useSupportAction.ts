import type {Action} from '../../../components/Banner';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';

/** The way out of a dead end that only the cooperative can clear. */
export function useSupportAction(): Action {
    const texts = useTexts().support;
    const navigation = useNavigation();
    return {label: texts.contact, onPress: () => navigation.push('MyArea/Support')};
}
