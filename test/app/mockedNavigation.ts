import {memo} from 'react';
import {Navigation} from 'react-native-navigation';
import {setters} from 'remx';

/** The navigation library on its own mock, with the two ways mended in which that mock draws unlike a phone. */
export const mockedNavigation = Object.assign(
    Object.create(Navigation),
    {
        // The mock draws every screen again at every move.
        registerComponent: (name, provide) => Navigation.registerComponent(name, () => memo(provide())),
    },
    // It replaces a stack's screens without drawing them. It does draw after a push, and a setter of remx,
    // the mock's store, holds that back until both commands have run.
    setters({
        setStackRoot(componentId, layout) {
            Navigation.push(componentId, layout);
            Navigation.setStackRoot(componentId, layout);
        },
    }),
);
