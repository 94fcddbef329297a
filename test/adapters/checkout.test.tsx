import { act, render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { CheckoutWebView } from '@/lib/adapters/native/CheckoutWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const CHECKOUT_URL = 'https://shop.example.test/items/1';

function renderCheckout() {
  const callbacks = { onNavigate: jest.fn(), onBlocked: jest.fn(), onError: jest.fn() };
  render(<CheckoutWebView url={CHECKOUT_URL} {...callbacks} />);
  return callbacks;
}

function getWebViewProps() {
  return jest.mocked(WebView).mock.lastCall[0];
}

it('loads the URL without headers, shared cookies or a message bridge', () => {
  renderCheckout();

  expect(getWebViewProps().source).toEqual({ uri: CHECKOUT_URL });
  expect(getWebViewProps()).toMatchObject({ incognito: true, mixedContentMode: 'never' });
  expect(getWebViewProps()).not.toHaveProperty('onMessage');
});

it('allows a navigation to another HTTPS host', () => {
  renderCheckout();

  expect(getWebViewProps().onShouldStartLoadWithRequest({ url: 'https://pay.example.test/order' })).toBe(true);
});

it.each([
  'http://shop.example.test',
  'intent://pay',
  'file:///page.html',
  'https://shop.example.test@other.example.test',
])('blocks %s', (url) => {
  const { onBlocked } = renderCheckout();

  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onBlocked).toHaveBeenCalled();
});

it('reports the URL of a finished navigation', () => {
  const { onNavigate } = renderCheckout();

  getWebViewProps().onNavigationStateChange({ url: 'https://pay.example.test/order', loading: false });

  expect(onNavigate).toHaveBeenCalledWith('https://pay.example.test/order');
});

it('fails when a form has navigated to an HTTP page', () => {
  const { onError } = renderCheckout();

  getWebViewProps().onNavigationStateChange({ url: 'http://pay.example.test/order', loading: true });

  expect(onError).toHaveBeenCalled();
});

it('opens a pop-up window in the same view', () => {
  renderCheckout();

  act(() => getWebViewProps().onOpenWindow({ nativeEvent: { targetUrl: 'https://pay.example.test/card' } }));

  expect(getWebViewProps().source).toEqual({ uri: 'https://pay.example.test/card' });
});
