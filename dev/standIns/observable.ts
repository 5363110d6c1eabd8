import type {Unsubscribe} from '../../src/services/services';

interface Emitter<Event> {
    subscribe(listener: (event: Event) => void): Unsubscribe;
    emit(event: Event): void;
}

export function emitter<Event>(): Emitter<Event> {
    const listeners = new Set<(event: Event) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: event => [...listeners].forEach(listener => listener(event)),
    };
}

/** A value in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
    subscribe(listener: () => void): Unsubscribe;
    get(): Value;
    set(value: Value): void;
}

export function observable<Value>(initial: Value): Observable<Value> {
    const changes = emitter<void>();
    let current = initial;
    return {
        subscribe: changes.subscribe,
        get: () => current,
        set(value) {
            current = value;
            changes.emit();
        },
    };
}
