import type {ScreenDefinition} from '../screenDefinition';

export const harvestScreens = {} satisfies Record<string, ScreenDefinition>;
