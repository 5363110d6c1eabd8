import type {Unsubscribe} from '../services/services';
import type {AppStore, RootState} from './createStore';

/** Calls the listener each time that the selected part of the state changes. */
export function onChange<Part>(
    store: AppStore,
    select: (state: RootState) => Part,
    listener: (part: Part) => void,
): Unsubscribe {
    let previous = select(store.getState());
    return store.subscribe(() => {
        const current = select(store.getState());
        if (current !== previous) {
            previous = current;
            listener(current);
        }
    });
}
