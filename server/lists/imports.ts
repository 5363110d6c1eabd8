import type {Context} from '../context';
import {membersImport} from '../features/members/membersImport';
import type {Route} from '../http/route';

export const importsFeatures: Array<(context: Context) => Route[]> = [membersImport];
