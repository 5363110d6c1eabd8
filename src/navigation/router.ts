import {Keyboard} from 'react-native';
import type {LayoutComponent} from 'react-native-navigation';
import type {Texts} from '../locales/texts';
import type {Services} from '../services/services';
import {createLayers, stackOf} from './layers';
import {targetOfLink} from './links';
import {badgeOptions, CLOSE_BUTTON, NO_TOP_BAR_OPTIONS, TAB_BAR_OPTIONS, topBarButton} from './options';
import type {Placement} from './ScreenContext';
import type {ScreenDefinition} from './screenDefinition';
import {type ScreenId, SCREENS} from './screens';
import {badgeText, stackIdOf, type Tab, TAB_BAR_ID, TABS} from './tabs';
import type {ScreenNavigation} from './useNavigation';

/** Turns the app's moves into the navigation library's layouts and commands. */
export interface Router {
    showEntrance(screen: 'Onboarding' | 'SignIn'): Promise<void>;
    showTabs(): Promise<void>;
    showUnlock(): Promise<void>;
    hideUnlock(): Promise<void>;
    /** For a link from outside the app. An open modal stays on top, with whatever was typed in it. */
    openInHome(link: string): Promise<void>;
    setBadge(tab: Tab, count: number): void;
    navigationFrom(componentId: string, placement: Placement): ScreenNavigation;
}

export function createRouter({navigation, crashReports}: Services, texts: Texts): Router {
    const layers = createLayers(navigation);
    // Android reports a tapped alert before it has rebuilt the app's window, when there are no tabs to open it in.
    let unopenedLink: string | undefined;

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
            options: title ? {topBar: {visible: true, title: {text: title(texts)}, rightButtons}} : NO_TOP_BAR_OPTIONS,
        };
    }

    /** A command fails when its screen has gone in the meantime, and there is then nothing left to do. */
    async function run(command: Promise<unknown>): Promise<void> {
        // Android would leave the keyboard of the screen that is being left over the next one.
        Keyboard.dismiss();
        try {
            await command;
        } catch (error) {
            crashReports.report(error);
        }
    }

    function showTab(tab: Tab): void {
        navigation.mergeOptions(TAB_BAR_ID, {bottomTabs: {currentTabId: stackIdOf(tab)}});
    }

    async function openInHome(link: string): Promise<void> {
        const target = targetOfLink(link);
        if (target) {
            unopenedLink = link;
            showTab('Home');
            await navigation.push(stackIdOf('Home'), {component: componentOf(target.screen, 'tab', target.props)});
            unopenedLink = undefined;
        }
    }

    function navigationFrom(componentId: string, placement: Placement): ScreenNavigation {
        let isOpening = false;

        /** Without this, a double tap opens the screen twice. */
        async function open(command: () => Promise<unknown>): Promise<void> {
            if (!isOpening) {
                isOpening = true;
                await run(command());
                isOpening = false;
            }
        }

        function push(screen: ScreenId, props?: object): Promise<void> {
            return open(() => navigation.push(componentId, {component: componentOf(screen, placement, props)}));
        }

        return {
            push,
            openModal: (screen, props?: object) => open(() => layers.showModal(componentOf(screen, 'modal', props))),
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
            closeModal: () => run(layers.dismissModal(componentId)),
            showTab,
        };
    }

    return {
        showEntrance(screen) {
            unopenedLink = undefined;
            return run(layers.setRoot(stackOf(componentOf(screen, 'entrance'))));
        },
        async showTabs() {
            const children = TABS.map(({tab, ...icons}) => ({
                stack: {
                    id: stackIdOf(tab),
                    children: [{component: componentOf(tab, 'tab')}],
                    options: {bottomTab: {text: texts.tabs[tab], ...icons}},
                },
            }));
            await run(layers.setRoot({bottomTabs: {id: TAB_BAR_ID, children, options: TAB_BAR_OPTIONS}}));
            if (unopenedLink) {
                await run(openInHome(unopenedLink));
            }
        },
        // As an entrance it has no Cancel, and Android's back button leaves it alone.
        showUnlock: () => run(layers.lock(componentOf('SignIn/Unlock', 'entrance'))),
        hideUnlock: () => run(layers.unlock()),
        openInHome: link => run(openInHome(link)),
        setBadge: (tab, count) =>
            navigation.mergeOptions(stackIdOf(tab), badgeOptions(count > 0 ? badgeText(count) : '')),
        navigationFrom,
    };
}
