import type {ScreenDefinition} from '../screenDefinition';

export const requestsScreens = {} satisfies Record<string, ScreenDefinition>;
