import { type ReactElement, useRef, useState } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { CheckoutViewProps } from '@/lib/adapters/types/checkout';
import { getSecureHost } from '@/lib/utils/checkout-url';

/** The library hands a URL outside its whitelist to another app, so every URL must reach checkUrl instead. */
const EVERY_ORIGIN = ['*'];

/** Payment pages create empty frames, which load nothing from the network. */
function isEmptyDocument(url: string): boolean {
  return url === 'about:blank' || url === 'about:srcdoc';
}

/** A private web view without headers, shared cookies or a message bridge. */
export function CheckoutWebView({ url, onNavigate, onBlocked, onError }: CheckoutViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState({ uri: url });

  function checkUrl(target: string): boolean {
    if (getSecureHost(target) !== undefined || isEmptyDocument(target)) return true;
    onBlocked();
    return false;
  }

  // Android does not ask before a form POST, so the result of each navigation is checked too.
  function checkNavigation(navigation: WebViewNavigation): void {
    if (!checkUrl(navigation.url)) {
      webViewRef.current?.stopLoading();
      onError();
    } else if (!navigation.loading && !isEmptyDocument(navigation.url)) {
      onNavigate(navigation.url);
    }
  }

  function openInPlace(target: string): void {
    if (!isEmptyDocument(target) && checkUrl(target)) setSource({ uri: target });
  }

  return (
    <WebView
      ref={webViewRef}
      source={source}
      incognito
      startInLoadingState
      allowsBackForwardNavigationGestures
      mixedContentMode="never"
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => checkUrl(request.url)}
      onNavigationStateChange={checkNavigation}
      onOpenWindow={({ nativeEvent }) => openInPlace(nativeEvent.targetUrl)}
      onError={onError}
    />
  );
}
