import type {Context} from '../context';
import type {Route} from '../http/route';

export const moneyFeatures: Array<(context: Context) => Route[]> = [];
