import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '..';

export function HtmlView({ html, label }: HtmlViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:blank')}
    />
  );
}
