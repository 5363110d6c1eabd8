import Fuse from 'fuse.js';
import {useMemo} from 'react';

// Fuse's defaults match far too much.
const MATCHING = {threshold: 0.2, ignoreLocation: true, ignoreDiacritics: true};

/** The items that match every typed word, ignoring case and accents. `keys` must not change between renders. */
export function useSearch<Item>(items: Item[], keys: Array<keyof Item & string>, typed: string): Item[] {
    return useMemo(() => {
        let matches = items;
        for (const word of typed.split(/\s+/).filter(Boolean)) {
            matches = new Fuse(matches, {...MATCHING, keys}).search(word).map(result => result.item);
        }
        return matches;
    }, [items, keys, typed]);
}
