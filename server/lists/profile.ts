import type {Context} from '../context';
import type {Route} from '../http/route';

export const profileFeatures: Array<(context: Context) => Route[]> = [];
