import {useScreen} from './ScreenContext';
import type {PropsArgument, ScreenId} from './screens';
import type {Tab} from './tabs';

type Open = <Id extends ScreenId>(screen: Id, ...props: PropsArgument<Id>) => Promise<void>;

/** The moves that can be made from one screen. */
export interface ScreenNavigation {
    push: Open;
    /** Opens a form in a stack of its own, with Cancel. */
    openModal: Open;
    /** Replaces a modal's steps with the record that they made, with Done. */
    finishWith: Open;
    /** Opens a function of the catalog, or one of its records. An unknown link opens nothing. */
    openLink(link: string): Promise<void>;
    goBack(): Promise<void>;
    /** Pops whatever was pushed on top of this screen. */
    returnHere(): Promise<void>;
    closeModal(): Promise<void>;
    showTab(tab: Tab): void;
}

export function useNavigation(): ScreenNavigation {
    return useScreen().navigation;
}
