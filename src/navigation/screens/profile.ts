import type {ScreenDefinition} from '../screenDefinition';

export const profileScreens = {} satisfies Record<string, ScreenDefinition>;
