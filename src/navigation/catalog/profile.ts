import type {AppFunction} from '.';

export const profileFunctions: AppFunction[] = [];
