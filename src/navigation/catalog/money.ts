import type {AppFunction} from '.';

export const moneyFunctions: AppFunction[] = [];
