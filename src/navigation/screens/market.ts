import type {ScreenDefinition} from '../screenDefinition';

export const marketScreens = {} satisfies Record<string, ScreenDefinition>;
