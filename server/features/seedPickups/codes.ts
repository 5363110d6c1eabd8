import {randomReadableCode} from '../../secrets';

const GROUP_LENGTH = 4;

export function randomPickupCode(): string {
    return asOnThePass(randomReadableCode(2 * GROUP_LENGTH));
}

/** Takes a code in any case, with or without its hyphen, and gives `K7M4-Q9TD`. */
export function asOnThePass(typed: string): string {
    const bare = typed.replace(/[\s-]/g, '').toUpperCase();
    return `${bare.slice(0, GROUP_LENGTH)}-${bare.slice(GROUP_LENGTH)}`;
}
