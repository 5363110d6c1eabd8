import type {Context} from '../context';
import type {Route} from '../http/route';

export const importsFeatures: Array<(context: Context) => Route[]> = [];
