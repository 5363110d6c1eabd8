import type {Context} from '../context';
import type {Route} from '../http/route';

export const seedsFeatures: Array<(context: Context) => Route[]> = [];
