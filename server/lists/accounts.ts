import type {Context} from '../context';
import type {Route} from '../http/route';

export const accountsFeatures: Array<(context: Context) => Route[]> = [];
