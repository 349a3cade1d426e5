/** Alipay's page uses `alipays` on Android and `alipay` on iOS. */
export const WALLET_SCHEMES = ['alipay', 'alipays', 'weixin'];

export const BLANK_PAGE_URL = 'about:blank';

type NavigationAction = 'return' | 'load' | 'openWallet' | 'block';

interface PaymentUrls {
  pageUrl: string;
  returnUrl: string;
}

// React Native's `URL` misparses the host when the path contains "@".
function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/.exec(url)?.[0];
}

export function getNavigationAction(
  url: string,
  {pageUrl, returnUrl}: PaymentUrls,
): NavigationAction {
  if (url.startsWith(returnUrl)) {
    return 'return';
  }
  if (WALLET_SCHEMES.some(scheme => url.startsWith(`${scheme}:`))) {
    return 'openWallet';
  }
  const origin = getOrigin(url);
  const isPageOrigin = origin !== undefined && origin === getOrigin(pageUrl);
  // Any https host is allowed, because the page redirects to the payer's bank.
  return isPageOrigin || url.startsWith('https://') || url === BLANK_PAGE_URL
    ? 'load'
    : 'block';
}
