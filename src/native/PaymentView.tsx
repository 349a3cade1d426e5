import {useRef} from 'react';
import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {PaymentViewProps} from '../types/device';
import {linkService} from './links';
import {BLANK_PAGE_URL, getNavigationAction} from './paymentNavigation';

// The library passes a URL outside this list to `Linking`, skipping our handler.
const ALL_ORIGINS = ['*'];

/** Fills its parent. The page receives no token, cookie or message channel. */
export function PaymentView({
  pageUrl,
  returnUrl,
  onReturn,
  onLoadError,
}: PaymentViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const hasReturnedRef = useRef(false);

  function detectReturn(url: string): void {
    const action = getNavigationAction(url, {pageUrl, returnUrl});
    if (action === 'return' && !hasReturnedRef.current) {
      hasReturnedRef.current = true;
      onReturn();
    }
  }

  /** Returns whether the web view may load `url`. */
  function handleNavigation(url: string): boolean {
    detectReturn(url);
    const action = getNavigationAction(url, {pageUrl, returnUrl});
    if (action === 'openWallet') {
      // Without the wallet app, the page stays open with its other methods.
      linkService.openUrl(url);
    }
    return action === 'load';
  }

  function handleNewWindow(url: string): void {
    if (handleNavigation(url) && url !== BLANK_PAGE_URL) {
      // Navigating from within the page keeps the Referer header.
      webViewRef.current?.injectJavaScript(
        `window.location.assign(${JSON.stringify(url)}); true;`,
      );
    }
  }

  function handleLoadError(url: string): void {
    detectReturn(url);
    if (!hasReturnedRef.current) {
      onLoadError();
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{uri: pageUrl}}
      originWhitelist={ALL_ORIGINS}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={({url}) => handleNavigation(url)}
      onOpenWindow={({nativeEvent}) => handleNewWindow(nativeEvent.targetUrl)}
      // Android skips `onShouldStartLoadWithRequest` for POST requests.
      onNavigationStateChange={({url}) => detectReturn(url)}
      onError={({nativeEvent}) => handleLoadError(nativeEvent.url)}
      onHttpError={({nativeEvent}) => handleLoadError(nativeEvent.url)}
      onRenderProcessGone={() => handleLoadError(pageUrl)}
      onContentProcessDidTerminate={() => handleLoadError(pageUrl)}
    />
  );
}
