import type {ScreenDefinition} from '../screenDefinition';

export const cooperativeScreens = {} satisfies Record<string, ScreenDefinition>;
