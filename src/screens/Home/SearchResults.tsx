import {type ReactElement, useMemo} from 'react';
import {Placeholder} from '../../components/Placeholder';
import {RowGroup} from '../../components/RowGroup';
import {useSearch} from '../../hooks/useSearch';
import {useTexts} from '../../hooks/useTexts';
import {CATALOG} from '../../navigation/catalog';
import {FunctionRow} from '../../navigation/FunctionRow';

const SEARCHED: Array<'title' | 'keywords'> = ['title', 'keywords'];

export function SearchResults({typed}: {typed: string}): ReactElement {
    const texts = useTexts();
    const entries = useMemo(() => CATALOG.map(appFunction => ({appFunction, ...appFunction.wording(texts)})), [texts]);
    const matches = useSearch(entries, SEARCHED, typed);

    if (matches.length === 0) {
        return <Placeholder icon="magnify" title={texts.home.noMatch(typed)} hint={texts.home.noMatchHint} />;
    }
    return (
        <RowGroup>
            {matches.map(({appFunction}) => (
                <FunctionRow key={appFunction.link} appFunction={appFunction} />
            ))}
        </RowGroup>
    );
}
