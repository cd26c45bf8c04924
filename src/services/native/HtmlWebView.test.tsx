import { act, render, screen } from '@testing-library/react-native';

import { HtmlWebView } from './HtmlWebView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

function renderWebView() {
  render(<HtmlWebView html="<p>Page</p>" label="Editor" onMessage={jest.fn()} ref={null} />);
  return screen.getByLabelText('Editor');
}

test('the view loads its own page and navigates nowhere else', () => {
  const { onShouldStartLoadWithRequest } = renderWebView().props;

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('the view is replaced when the system ends its process', () => {
  const webView = renderWebView();

  act(() => webView.props.onRenderProcessGone());

  expect(webView).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Editor')).toBeOnTheScreen();
});
