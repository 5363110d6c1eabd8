import type {Context} from '../context';
import type {Route} from '../http/route';

export const harvestFeatures: Array<(context: Context) => Route[]> = [];
