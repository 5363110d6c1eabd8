import {render} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import {WebPage} from './WebPage';

jest.mock('react-native-webview', () => ({WebView: jest.fn()}));

function visit(url = 'https://research.test') {
    const onError = jest.fn();
    WebView.mockClear();
    render(<WebPage url={url} onError={onError} />);
    return {webView: WebView.mock.lastCall?.[0], onError};
}

test('a first address that is not https fails without loading', () => {
    const {onError} = visit('http://research.test');

    expect(WebView).not.toHaveBeenCalled();
    expect(onError).toHaveBeenCalled();
});

test.each([
    ['https://other.test/report', true],
    ['about:blank', true],
    ['http://research.test', false],
    ['file:///report.pdf', false],
    ['intent://open', false],
])('going on to %s is allowed: %s', (url, allowed) => {
    expect(visit().webView.onShouldStartLoadWithRequest({url})).toBe(allowed);
});

test.each([
    {isTopFrame: true, errors: 1},
    {isTopFrame: false, errors: 0},
])('a refused http address is an error only for the page itself: %j', ({isTopFrame, errors}) => {
    const {webView, onError} = visit();

    webView.onShouldStartLoadWithRequest({url: 'http://research.test', isTopFrame});

    expect(onError).toHaveBeenCalledTimes(errors);
});

test.each([
    ['https://other.test/', ['window.location.assign("https://other.test/"); true;']],
    ['http://other.test/', []],
])('a new window opens in place, and only over https: %s', (targetUrl, expected) => {
    const {webView} = visit();
    const scripts = [];
    webView.ref.current = {injectJavaScript: script => scripts.push(script)};

    webView.onOpenWindow({nativeEvent: {targetUrl}});

    expect(scripts).toEqual(expected);
});

test.each([
    {statusCode: 401, errors: 0},
    {statusCode: 503, errors: 1},
])("only a platform's server error replaces its page: %j", ({statusCode, errors}) => {
    const {webView, onError} = visit();

    webView.onHttpError({nativeEvent: {statusCode}});

    expect(onError).toHaveBeenCalledTimes(errors);
});
