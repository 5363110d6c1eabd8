import {ProfileScreen} from '../../screens/MyArea/Profile/ProfileScreen';
import {ChangedScreen} from '../../screens/MyArea/Security/ChangedScreen';
import {ChangePasswordScreen} from '../../screens/MyArea/Security/ChangePasswordScreen';
import {NewFactorScreen} from '../../screens/MyArea/Security/NewFactorScreen';
import {ResetFactorScreen} from '../../screens/MyArea/Security/ResetFactorScreen';
import {SecurityScreen} from '../../screens/MyArea/Security/SecurityScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const profileScreens = {
    'MyArea/Profile': {component: ProfileScreen, title: texts => texts.profile.title},
    'MyArea/Security': {component: SecurityScreen, title: texts => texts.security.title},
    'MyArea/Security/Password': {component: ChangePasswordScreen, title: texts => texts.passwordChange.title},
    'MyArea/Security/ResetFactor': {component: ResetFactorScreen, title: texts => texts.factorReset.title},
    'MyArea/Security/NewFactor': {component: NewFactorScreen, title: texts => texts.factorReset.title},
    'MyArea/Security/Changed': {component: ChangedScreen, title: texts => texts.security.title},
} satisfies Record<string, ScreenDefinition>;
