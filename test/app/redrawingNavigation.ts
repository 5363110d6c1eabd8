import {Navigation} from 'react-native-navigation';
import {setters} from 'remx';

/**
 * The navigation library's mock replaces a stack's screens without drawing them. It does draw after a push,
 * and a setter of remx, the mock's store, holds that back until both commands have run.
 */
export const redrawingNavigation = Object.assign(
    Object.create(Navigation),
    setters({
        setStackRoot(componentId, layout) {
            Navigation.push(componentId, layout);
            Navigation.setStackRoot(componentId, layout);
        },
    }),
);
