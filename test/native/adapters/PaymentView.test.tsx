import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import {PaymentView} from '../../../src/native/PaymentView';

jest.mock('react-native-webview', () => ({
  WebView: class MockWebView extends require('react').Component {
    injectJavaScript = jest.fn();
    render() {
      return null;
    }
  },
}));

const PAGE_URL = 'http://pay.example/orders/1';
const RETURN_URL = 'https://lutong.example/payment/return';
const onReturn = jest.fn();
const onLoadError = jest.fn();
let webView;

const requestNavigation = url =>
  webView.props.onShouldStartLoadWithRequest({url});
const openWindow = targetUrl =>
  webView.props.onOpenWindow({nativeEvent: {targetUrl}});

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <PaymentView
      pageUrl={PAGE_URL}
      returnUrl={RETURN_URL}
      onReturn={onReturn}
      onLoadError={onLoadError}
    />,
  );
  webView = screen.UNSAFE_getByType(WebView);
});

test('gives the page no headers, stored cookies or message channel', () => {
  expect(webView.props.source).toEqual({uri: PAGE_URL});
  expect(webView.props.incognito).toBe(true);
  expect(webView.props.onMessage).toBeUndefined();
});

describe('navigation', () => {
  test('reaches the handler for every origin', () => {
    expect(webView.props.originWhitelist).toEqual(['*']);
  });

  test.each([
    'http://pay.example/confirm',
    'https://bank.example/checkout',
    'about:blank',
  ])('loads %s', url => {
    expect(requestNavigation(url)).toBe(true);
  });

  test.each([
    'http://other.example/',
    'http://pay.example.other.example/',
    'http://pay.example@other.example/',
    'http://other.example/x@pay.example/',
    'http://pay.example:8080/',
    'intent://pay#Intent;scheme=alipays;end',
    'file:///cache/photo.jpg',
    'tel:12123',
    'weixinx://pay',
  ])('blocks %s', url => {
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test.each([
    'alipay://alipayclient/?order=1',
    'alipays://platformapi/startapp',
    'weixin://wap/pay',
  ])('opens %s in the wallet app', url => {
    expect(requestNavigation(url)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});

describe('a new window', () => {
  test('loads an https URL in the same view', () => {
    openWindow('https://bank.example/checkout');
    expect(webView.instance.injectJavaScript).toHaveBeenCalledWith(
      expect.stringContaining(
        'location.assign("https://bank.example/checkout")',
      ),
    );
  });

  test('opens a wallet URL in the wallet app', () => {
    openWindow('weixin://wap/pay');
    expect(Linking.openURL).toHaveBeenCalledWith('weixin://wap/pay');
  });

  test.each(['intent://pay#Intent;end', 'about:blank'])('ignores %s', url => {
    openWindow(url);
    expect(webView.instance.injectJavaScript).not.toHaveBeenCalled();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('the return URL', () => {
  test('calls onReturn instead of loading', () => {
    expect(requestNavigation(`${RETURN_URL}?order=1`)).toBe(false);
    expect(onReturn).toHaveBeenCalledTimes(1);
  });

  test('is detected after an Android POST, which skips the handler', () => {
    webView.props.onNavigationStateChange({url: RETURN_URL});
    expect(onReturn).toHaveBeenCalledTimes(1);
  });

  test('is reported once when several events carry it', () => {
    requestNavigation(RETURN_URL);
    webView.props.onNavigationStateChange({url: RETURN_URL});
    expect(onReturn).toHaveBeenCalledTimes(1);
  });

  test('counts as a return even when it fails to load', () => {
    webView.props.onHttpError({nativeEvent: {url: RETURN_URL}});
    expect(onReturn).toHaveBeenCalledTimes(1);
    expect(onLoadError).not.toHaveBeenCalled();
  });
});

test.each([
  'onError',
  'onHttpError',
  'onRenderProcessGone',
  'onContentProcessDidTerminate',
])('%s calls onLoadError', handlerName => {
  webView.props[handlerName]({nativeEvent: {url: PAGE_URL}});
  expect(onLoadError).toHaveBeenCalledTimes(1);
});
