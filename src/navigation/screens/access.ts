import {AccessScreen} from '../../screens/MyArea/Access/AccessScreen';
import {ChooseAccessScreen} from '../../screens/MyArea/Access/ChooseAccessScreen';
import {FindPersonScreen} from '../../screens/MyArea/Access/FindPersonScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const accessScreens = {
    'MyArea/Access': {component: AccessScreen, title: texts => texts.grants.barTitle},
    'MyArea/Access/FindPerson': {component: FindPersonScreen, title: texts => texts.grants.addPerson},
    'MyArea/Access/ChooseAccess': {component: ChooseAccessScreen, title: texts => texts.grants.addPerson},
} satisfies Record<string, ScreenDefinition>;
