import type {AppFunction} from '.';

export const marketFunctions: AppFunction[] = [];
