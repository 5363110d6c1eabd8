import type {Context} from '../context';
import type {Route} from '../http/route';

export const cooperativeFeatures: Array<(context: Context) => Route[]> = [];
