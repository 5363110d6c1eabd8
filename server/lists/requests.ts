import type {Context} from '../context';
import type {Route} from '../http/route';

export const requestsFeatures: Array<(context: Context) => Route[]> = [];
