import type {ScreenDefinition} from '../screenDefinition';

export const accessScreens = {} satisfies Record<string, ScreenDefinition>;
