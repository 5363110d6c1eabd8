import type {AppFunction} from '.';

export const harvestFunctions: AppFunction[] = [];
