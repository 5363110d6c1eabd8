import {Keyboard} from 'react-native';
import type {Layout, LayoutComponent} from 'react-native-navigation';
import type {Texts} from '../locales/texts';
import type {Services} from '../services/services';
import {targetOfLink} from './links';
import {CLOSE_BUTTON, topBarButton} from './options';
import type {Placement} from './ScreenContext';
import type {ScreenDefinition} from './screenDefinition';
import {type ScreenId, SCREENS} from './screens';
import {badgeText, stackIdOf, type Tab, TAB_BAR_ID, TABS} from './tabs';
import type {ScreenNavigation} from './useNavigation';

const UNLOCK_ID = 'Unlock';

/** Turns the app's moves into the navigation library's layouts and commands. */
export interface Router {
    showEntrance(screen: 'Onboarding' | 'SignIn'): Promise<void>;
    showTabs(): Promise<void>;
    showUnlock(): Promise<void>;
    hideUnlock(): Promise<void>;
    setBadge(tab: Tab, count: number): void;
    navigationFrom(componentId: string, placement: Placement): ScreenNavigation;
}

export function createRouter({navigation, crashReports}: Services, texts: Texts): Router {
    function componentOf(
        name: ScreenId,
        placement: Placement,
        props: object = {},
        closeLabel = texts.common.cancel,
    ): LayoutComponent {
        const {title}: ScreenDefinition = SCREENS[name];
        const rightButtons = placement === 'modal' ? [topBarButton(CLOSE_BUTTON, closeLabel)] : [];
        return {
            name,
            passProps: {placement, props},
            options: title
                ? {topBar: {visible: true, title: {text: title(texts)}, rightButtons}}
                : {topBar: {visible: false}, statusBar: {drawBehind: true}},
        };
    }

    /** A command fails when its screen has gone in the meantime, and there is then nothing left to do. */
    async function run(command: Promise<unknown>): Promise<void> {
        try {
            await command;
        } catch (error) {
            crashReports.report(error);
        }
    }

    async function setRoot(root: Layout): Promise<void> {
        await run(navigation.dismissAllModals());
        await run(navigation.setRoot({root}));
    }

    function navigationFrom(componentId: string, placement: Placement): ScreenNavigation {
        let isOpening = false;

        /** Without this, a double tap opens the screen twice. */
        async function open(command: () => Promise<unknown>): Promise<void> {
            if (!isOpening) {
                isOpening = true;
                // The screen underneath stays mounted, and on Android its keyboard would cover the new one.
                Keyboard.dismiss();
                await run(command());
                isOpening = false;
            }
        }

        function push(screen: ScreenId, props?: object): Promise<void> {
            return open(() => navigation.push(componentId, {component: componentOf(screen, placement, props)}));
        }

        return {
            push,
            openModal: (screen, props?: object) =>
                open(() => navigation.showModal(stackOf(componentOf(screen, 'modal', props)))),
            async openLink(link) {
                const target = targetOfLink(link);
                if (target) {
                    await push(target.screen, target.props);
                }
            },
            finishWith: (screen, props?: object) =>
                run(
                    navigation.setStackRoot(componentId, {
                        component: componentOf(screen, placement, props, texts.common.done),
                    }),
                ),
            goBack: () => run(navigation.pop(componentId)),
            returnHere: () => run(navigation.popTo(componentId)),
            closeModal: () => run(navigation.dismissModal(componentId)),
            showTab: tab => navigation.mergeOptions(TAB_BAR_ID, {bottomTabs: {currentTabId: stackIdOf(tab)}}),
        };
    }

    return {
        showEntrance: screen => setRoot(stackOf(componentOf(screen, 'entrance'))),
        showTabs() {
            const children = TABS.map(({tab, ...icons}) => ({
                stack: {
                    id: stackIdOf(tab),
                    children: [{component: componentOf(tab, 'tab')}],
                    options: {bottomTab: {text: texts.tabs[tab], ...icons}},
                },
            }));
            return setRoot({bottomTabs: {id: TAB_BAR_ID, children}});
        },
        // As an entrance it has no Cancel, and Android's back button leaves it alone.
        showUnlock: () =>
            run(navigation.showModal(stackOf({...componentOf('SignIn/Unlock', 'entrance'), id: UNLOCK_ID}))),
        hideUnlock: () => run(navigation.dismissModal(UNLOCK_ID)),
        setBadge: (tab, count) =>
            navigation.mergeOptions(stackIdOf(tab), {bottomTab: {badge: count > 0 ? badgeText(count) : ''}}),
        navigationFrom,
    };
}

function stackOf(component: LayoutComponent): Layout {
    return {stack: {children: [{component}]}};
}
