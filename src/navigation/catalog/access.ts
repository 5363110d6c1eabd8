import type {AppFunction} from '.';

export const accessFunctions: AppFunction[] = [];
