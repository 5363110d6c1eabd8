import {CalendarScreen} from '../../screens/MyArea/Calendar/CalendarScreen';
import {ProgramScreen} from '../../screens/MyArea/Program/ProgramScreen';
import {BrowserScreen} from '../../screens/Operational/ExternalContent/BrowserScreen';
import {ExternalContentScreen} from '../../screens/Operational/ExternalContent/ExternalContentScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const cooperativeScreens = {
    'Operational/ExternalContent': {component: ExternalContentScreen, title: texts => texts.externalContent.title},
    'Operational/ExternalContent/Browser': {component: BrowserScreen, title: texts => texts.externalContent.title},
    'MyArea/Calendar': {component: CalendarScreen, title: texts => texts.calendar.title},
    'MyArea/Program': {component: ProgramScreen, title: texts => texts.program.title},
} satisfies Record<string, ScreenDefinition>;
