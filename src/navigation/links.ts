import {readLink} from '../../domain/links';
import type {IconName} from '../components/Icon';
import {CATALOG} from './catalog';
import type {ScreenId} from './screens';

/** Undefined for a link that this version does not know. */
export function targetOfLink(link: string): {screen: ScreenId; props: object; icon: IconName} | undefined {
    const {name, id} = readLink(link) ?? {};
    const appFunction = CATALOG.find(candidate => candidate.link === name);
    const screen = id ? appFunction?.recordScreen : appFunction?.screen;
    return appFunction && screen && {screen, props: id ? {id} : {}, icon: appFunction.icon};
}
