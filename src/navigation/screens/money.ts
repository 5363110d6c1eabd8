import type {ScreenDefinition} from '../screenDefinition';

export const moneyScreens = {} satisfies Record<string, ScreenDefinition>;
