import type {Layout, LayoutComponent} from 'react-native-navigation';
import type {NavigationService} from '../services/services';
import {takeTurns} from './turns';

const LOCK_ID = 'Lock';

/** The root, and the modals over it. */
interface Layers {
    setRoot(root: Layout): Promise<void>;
    showModal(component: LayoutComponent): Promise<void>;
    dismissModal(componentId: string): Promise<void>;
    /** Shows a modal that stays on top: until `unlock`, no other opens or closes. */
    lock(component: LayoutComponent): Promise<void>;
    unlock(): Promise<void>;
}

export function createLayers(navigation: NavigationService): Layers {
    // iOS refuses to show or dismiss a modal while another is sliding in or out.
    const inTurn = takeTurns();
    let unlocked = Promise.resolve();
    let release = (): void => {};

    return {
        setRoot(root) {
            // Whatever waits for the lock belongs to the old root, and is never released.
            unlocked = Promise.resolve();
            return inTurn(async () => {
                await navigation.dismissAllModals();
                await navigation.setRoot({root});
            });
        },
        async showModal(component) {
            await unlocked;
            await inTurn(() => navigation.showModal(stackOf(component)));
        },
        async dismissModal(componentId) {
            await unlocked;
            await inTurn(() => navigation.dismissModal(componentId));
        },
        lock(component) {
            unlocked = new Promise(resolve => {
                release = resolve;
            });
            return inTurn(() => navigation.showModal(stackOf({...component, id: LOCK_ID})));
        },
        unlock() {
            const dismissal = inTurn(() => navigation.dismissModal(LOCK_ID));
            release();
            return dismissal;
        },
    };
}

export function stackOf(component: LayoutComponent): Layout {
    return {stack: {children: [{component}]}};
}
