import type {ReactElement} from 'react';
import {IconTile} from '../components/IconTile';
import {Row, type RowProps} from '../components/Row';
import {useTexts} from '../hooks/useTexts';
import {type AppFunction, SECTION_TONES} from './catalog';
import {useNavigation} from './useNavigation';

interface FunctionRowProps extends Pick<RowProps, 'subtitle' | 'trailing'> {
    appFunction: AppFunction;
}

export function FunctionRow({appFunction, subtitle, trailing}: FunctionRowProps): ReactElement {
    const {title, hint} = appFunction.wording(useTexts());
    const navigation = useNavigation();
    return (
        <Row
            leading={<IconTile icon={appFunction.icon} tone={SECTION_TONES[appFunction.section]} />}
            title={title}
            subtitle={subtitle ?? hint}
            trailing={trailing}
            onPress={() => navigation.openLink(appFunction.link)}
        />
    );
}
