import {type ReactElement, useCallback, useRef, useState} from 'react';
import {View} from 'react-native';
import {type ExternalLink, siteOf} from '../../../../domain/externalLinks';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useTitle, useTopBarAction} from '../../../navigation/topBar';
import {useBackButton} from '../../../navigation/useBackButton';
import {useNavigation} from '../../../navigation/useNavigation';
import type {WebPageHandle, WebPageState} from '../../../services/services';
import {layout} from '../../../styles/layout';
import {BrowserToolbar} from './BrowserToolbar';
import {LoadingLine} from './LoadingLine';
import {PageFailure} from './PageFailure';

export function BrowserScreen({link}: {link: ExternalLink}): ReactElement {
    const texts = useTexts().common;
    const navigation = useNavigation();
    const {WebPage} = useServices();
    const webPage = useRef<WebPageHandle>(null);
    const [firstUrl, setFirstUrl] = useState(link.url);
    const [page, setPage] = useState<WebPageState>({url: link.url, title: link.title, canGoBack: false});
    const [progress, setProgress] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);
    const fail = useCallback(() => setHasFailed(true), []);
    const canGoBack = page.canGoBack && !hasFailed;
    const goBack = (): void => webPage.current?.goBack();
    useBackButton(canGoBack ? goBack : undefined);
    useTitle(page.title || link.title);
    // In place of a modal's Cancel, since here there is nothing to cancel.
    useTopBarAction(texts.close, () => navigation.closeModal());

    function follow(reached: WebPageState): void {
        // A web view also reports its blank pages, which are no place to retry or to hand to a browser.
        if (siteOf(reached.url)) {
            setPage(reached);
        }
    }

    /** Starts a new web view on the last page reached, since the old one's process may be gone. */
    function retry(): void {
        setFirstUrl(page.url);
        setPage({...page, canGoBack: false});
        setProgress(0);
        setHasFailed(false);
    }

    return (
        <>
            <View style={layout.fill}>
                {hasFailed ? (
                    <PageFailure onRetry={retry} />
                ) : (
                    <>
                        <WebPage
                            ref={webPage}
                            url={firstUrl}
                            onProgress={setProgress}
                            onNavigate={follow}
                            onError={fail}
                        />
                        {progress < 1 && <LoadingLine progress={progress} />}
                    </>
                )}
            </View>
            <BrowserToolbar url={page.url} canGoBack={canGoBack} onBack={goBack} />
        </>
    );
}
