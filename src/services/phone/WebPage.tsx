import {useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {WebView, type WebViewNavigation} from 'react-native-webview';
import type {WebPageProps} from '../services';
import {isHttps} from './https';

/** The library hands any address outside this list to another app, so all pass here and `mayLoad` decides. */
const EVERY_ORIGIN = ['*'];

/** Frames that a page fills by itself, with no request. */
const EMPTY_FRAMES = ['about:blank', 'about:srcdoc'];

/** A page with a lower status, such as a platform's own sign-in form, is worth showing. */
const FIRST_SERVER_ERROR = 500;

export function WebPage({ref, url, onProgress, onNavigate, onError}: WebPageProps): ReactElement | null {
    const webView = useRef<WebView>(null);
    useImperativeHandle(ref, () => ({goBack: () => webView.current?.goBack()}), []);

    // Android does not ask `mayLoad` about the first address.
    const isRefused = !isHttps(url);
    useEffect(() => {
        if (isRefused) {
            onError();
        }
    }, [isRefused, onError]);

    function mayLoad(request: WebViewNavigation & {isTopFrame?: boolean}): boolean {
        // A redirect to http would otherwise leave a blank page with no explanation.
        if (request.url.startsWith('http:') && request.isTopFrame !== false) {
            onError();
        }
        return isHttps(request.url) || EMPTY_FRAMES.includes(request.url);
    }

    function openInPlace(targetUrl: string): void {
        if (isHttps(targetUrl)) {
            webView.current?.injectJavaScript(`window.location.assign(${JSON.stringify(targetUrl)}); true;`);
        }
    }

    if (isRefused) {
        return null;
    }
    return (
        <WebView
            ref={webView}
            source={{uri: url}}
            // Families share phones, so a sign-in to an outside platform ends with the visit.
            incognito
            allowFileAccess={false}
            mixedContentMode="never"
            originWhitelist={EVERY_ORIGIN}
            onShouldStartLoadWithRequest={mayLoad}
            onOpenWindow={({nativeEvent}) => openInPlace(nativeEvent.targetUrl)}
            onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
            onNavigationStateChange={onNavigate}
            onHttpError={({nativeEvent}) => nativeEvent.statusCode >= FIRST_SERVER_ERROR && onError()}
            onError={event => {
                // Keeps the library's own error text, which is only in English, off the screen.
                event.preventDefault();
                onError();
            }}
            onRenderProcessGone={onError}
            onContentProcessDidTerminate={onError}
        />
    );
}
