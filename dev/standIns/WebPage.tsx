import {type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import type {WebPageProps} from '../../src/services/services';
import {isOnline} from './connectivity';
import {SYSTEM_TEXTS} from './systemTexts';

const LOADING_MILLISECONDS = 300;
const PROGRESS_AT_START = 0.3;

/** Draws numbered pages in place of the site, and never loads its address. */
export function WebPage({ref, url, onProgress, onNavigate, onError}: WebPageProps): ReactElement {
    const [page, setPage] = useState(1);
    const [loadedPage, setLoadedPage] = useState<number | null>(null);
    const title = SYSTEM_TEXTS.samplePage(page);
    const canGoBack = page > 1;

    const goBack = (): void => setPage(Math.max(1, page - 1));
    useImperativeHandle(ref, () => ({goBack}));

    const startLoading = useEffectEvent(() => onProgress(PROGRESS_AT_START));
    const finishLoading = useEffectEvent(() => {
        if (!isOnline()) {
            onError();
            return;
        }
        setLoadedPage(page);
        onProgress(1);
        onNavigate({url, title, canGoBack});
    });

    useEffect(() => {
        startLoading();
        const timer = setTimeout(() => finishLoading(), LOADING_MILLISECONDS);
        return () => clearTimeout(timer);
    }, [url, page]);

    if (loadedPage !== page) {
        return <div className="web-page" />;
    }
    return (
        <article className="web-page">
            <p>{new URL(url).host}</p>
            <h2>{title}</h2>
            <p>{SYSTEM_TEXTS.samplePageNote}</p>
            <div className="web-page-picture" />
            <div className="web-page-lines" />
            <button className="plain-button" role="link" onClick={() => setPage(page + 1)}>
                {SYSTEM_TEXTS.nextPage}
            </button>
            {canGoBack && (
                <button className="plain-button" role="link" onClick={goBack}>
                    {SYSTEM_TEXTS.previousPage}
                </button>
            )}
        </article>
    );
}
