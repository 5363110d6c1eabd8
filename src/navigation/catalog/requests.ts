import type {AppFunction} from '.';

export const requestsFunctions: AppFunction[] = [];
