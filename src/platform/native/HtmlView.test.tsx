import { render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

async function renderWebViewProps() {
  await render(<HtmlView html="<h1>About</h1>" label="Preview" />);
  return screen.getByLabelText('Preview').props;
}

test('the document runs no scripts', async () => {
  expect((await renderWebViewProps()).javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://other.example/', false],
  ['tel:+351254000111', false],
])('loading %s is allowed: %s', async (url, expected) => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});
