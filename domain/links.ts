/** The app's functions, as a notification's link names them. */
const FUNCTION_LINKS = [
    'access',
    'balances',
    'calendar',
    'commitments',
    'fuel-requests',
    'fund-requests',
    'grain-stock',
    'links',
    'loads',
    'market',
    'notifications',
    'profile',
    'program',
    'reservations',
    'security',
    'seed-pickups',
    'statement',
    'support',
    'surplus',
    'tickets',
    'transfers',
    'update-requests',
] as const;
export type FunctionLink = (typeof FUNCTION_LINKS)[number];

const LINK = /^([a-z-]+)(?:\/([\w-]+))?$/;

/** A link is a function, and perhaps a record's id: `seed-pickups/<id>`. Undefined for anything else. */
export function readLink(link: string): {name: FunctionLink; id: string | undefined} | undefined {
    const [, written, id] = LINK.exec(link) ?? [];
    const name = FUNCTION_LINKS.find(known => known === written);
    return name && {name, id};
}
