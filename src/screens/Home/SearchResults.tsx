import type {ReactElement} from 'react';
import {Placeholder} from '../../components/Placeholder';
import {RowGroup} from '../../components/RowGroup';
import {useSearch} from '../../hooks/useSearch';
import {useTexts} from '../../hooks/useTexts';
import {TEXTS} from '../../locales/texts';
import {CATALOG} from '../../navigation/catalog';
import {FunctionRow} from '../../navigation/FunctionRow';

/** In both languages at once, since a farmer types "romaneio" whatever the phone is set to. */
const ENTRIES = CATALOG.map(appFunction => {
    const wordings = Object.values(TEXTS).map(appFunction.wording);
    return {appFunction, titles: wordings.map(({title}) => title), keywords: wordings.map(({keywords}) => keywords)};
});
const SEARCHED: Array<'titles' | 'keywords'> = ['titles', 'keywords'];

export function SearchResults({typed}: {typed: string}): ReactElement {
    const texts = useTexts().home;
    const matches = useSearch(ENTRIES, SEARCHED, typed);

    if (matches.length === 0) {
        return <Placeholder icon="magnify" title={texts.noMatch(typed)} hint={texts.noMatchHint} />;
    }
    return (
        <RowGroup>
            {matches.map(({appFunction}) => (
                <FunctionRow key={appFunction.link} appFunction={appFunction} />
            ))}
        </RowGroup>
    );
}
