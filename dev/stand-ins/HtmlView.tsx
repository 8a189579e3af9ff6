import type { HtmlViewProps } from '@/platform';

export function HtmlView({ html, label }: HtmlViewProps) {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
