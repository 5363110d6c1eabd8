import type {AppFunction} from '.';

export const cooperativeFunctions: AppFunction[] = [];
