import {SECOND} from '../../domain/dates';

/** Android never answers a command that finds the app's window gone, and that must not hold up the later ones. */
const LONGEST_TURN = 3 * SECOND;

type InTurn = (command: () => Promise<unknown>) => Promise<void>;

/** Runs commands one after the other, in the order that they were given. */
export function takeTurns(): InTurn {
    let lastTurn = Promise.resolve();

    return async command => {
        const previousTurn = lastTurn;
        let endTurn = (): void => {};
        lastTurn = new Promise(resolve => {
            endTurn = resolve;
        });

        await previousTurn;
        const limit = setTimeout(endTurn, LONGEST_TURN);
        try {
            await command();
        } finally {
            clearTimeout(limit);
            endTurn();
        }
    };
}
