import type {Context} from '../context';
import type {Route} from '../http/route';

export const accessFeatures: Array<(context: Context) => Route[]> = [];
