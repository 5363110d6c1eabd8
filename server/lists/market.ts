import type {Context} from '../context';
import type {Route} from '../http/route';

export const marketFeatures: Array<(context: Context) => Route[]> = [];
