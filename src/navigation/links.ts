import type {IconName} from '../components/Icon';
import {CATALOG} from './catalog';
import type {ScreenId} from './screens';

/** A function's name, and perhaps a record's id: `seed-pickups/<id>`. */
const LINK = /^([a-z-]+)(?:\/([\w-]+))?$/;

/** Undefined for a link that this version does not know. */
export function targetOfLink(link: string): {screen: ScreenId; props: object; icon: IconName} | undefined {
    const [, name, id] = LINK.exec(link) ?? [];
    const appFunction = CATALOG.find(candidate => candidate.link === name);
    const screen = id ? appFunction?.recordScreen : appFunction?.screen;
    return appFunction && screen && {screen, props: id ? {id} : {}, icon: appFunction.icon};
}
