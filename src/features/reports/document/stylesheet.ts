import type { PageLayout } from '@/platform';
import { lightColors as colors } from '@/theme';

import { type Markup, markup } from './markup';

/** HTML escapes do not apply inside a style element, so every character becomes a CSS escape. */
function escapeCssText(text: string): string {
  return [...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('');
}

/** The printing web view cannot load the app's bundled fonts, so documents use the system's. */
export function renderStylesheet(
  { width, height, margin }: PageLayout,
  runningTitle: string,
): Markup {
  return markup`<style>
    @page {
      size: ${width}pt ${height}pt; margin: ${margin}pt;
      @bottom-left {
        content: '${escapeCssText(runningTitle)}';
        font: 8pt system-ui, sans-serif; color: ${colors.textSubtle};
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 8pt system-ui, sans-serif; color: ${colors.textSubtle};
      }
    }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { font: 9pt/1.4 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: break-word }
    small { display: block; font-size: 8pt; font-weight: 400; color: ${colors.textSubtle} }
    strong { font-weight: 600 }

    header {
      display: flex; gap: 16pt; justify-content: space-between; align-items: flex-start;
      padding: 18pt 20pt; margin-bottom: 12pt; border-radius: 12pt;
      background: ${colors.heroSurface}; color: ${colors.onHeroMuted}; font-size: 10pt;
    }
    header div { min-width: 0 }
    header h3 { color: ${colors.heroAccent} }
    header svg { flex: none; width: 32pt; height: 32pt }
    h1 { margin: 3pt 0; font-size: 22pt; line-height: 1.15; letter-spacing: -0.4pt; color: ${colors.onHero} }
    h2 { margin: 18pt 0 7pt; font-size: 13pt; letter-spacing: -0.2pt; break-after: avoid }
    h3, dt { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; color: ${colors.textSubtle} }
    h3 em { font-style: normal; font-weight: 400; letter-spacing: 0; text-transform: none }
    footer { margin-top: 16pt; padding-top: 6pt; border-top: 0.75pt solid ${colors.border}; break-before: avoid }
    .note { margin: 6pt 0; font-size: 8pt; color: ${colors.textSubtle} }
    .badge { padding: 1pt 5pt; border-radius: 8pt; font-size: 8pt; font-weight: 600; white-space: nowrap }

    .figures { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); column-gap: 8pt; margin-bottom: 8pt; break-inside: avoid }
    .figures div { display: grid; grid-row: span 3; grid-template-rows: subgrid; padding: 10pt 12pt; border-radius: 9pt; background: ${colors.background} }
    .figures p { color: ${colors.textSubtle}; font-weight: 600 }
    .figures b { font-size: 18pt; letter-spacing: -0.4pt; color: ${colors.text} }
    dl { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8pt 16pt; margin: 8pt 0 }
    dl div, figure, tr { break-inside: avoid }

    figure { margin-bottom: 8pt; padding: 10pt 12pt; border: 0.75pt solid ${colors.border}; border-radius: 9pt }
    figcaption { display: flex; gap: 10pt; margin-bottom: 6pt; font-size: 8pt; color: ${colors.textMuted} }
    figcaption h3 { flex: 1 }
    figcaption i { display: inline-block; width: 6pt; height: 6pt; margin-right: 4pt; border-radius: 2pt }
    figure svg { display: block; width: 100% }
    text { font-size: 10px; fill: ${colors.textSubtle} }
    .grid { stroke: ${colors.border} }
    .series { fill: none; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
    .series.thin { stroke-width: 1 }
    .limit { stroke: ${colors.error}; stroke-dasharray: 4 3 }
    text.limit { stroke: none; fill: ${colors.error} }
    .series.dashed { stroke-dasharray: 5 4 }
    .ranking { display: grid; grid-template-columns: fit-content(35%) 1fr auto; gap: 4pt 10pt; align-items: center }
    .ranking i { display: block; height: 6pt; border-radius: 3pt }
    .ranking div { border-radius: 3pt; background: ${colors.surfaceVariant} }
    .ranking strong { text-align: right }

    table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; font-variant-numeric: tabular-nums }
    th, td { padding: 5pt 6pt; text-align: left; vertical-align: top }
    th { font-size: 8pt; font-weight: 600; vertical-align: bottom; color: ${colors.textMuted}; background: ${colors.surfaceVariant} }
    th:first-child { border-radius: 5pt 0 0 5pt }
    th:last-child { border-radius: 0 5pt 5pt 0 }
    td { max-width: 180pt; border-bottom: 0.75pt solid ${colors.border} }
    td:has(.lines) { width: 76%; max-width: none }
    .lines { columns: 2; white-space: pre-line }
    .numeric { text-align: right }
    td.numeric { white-space: nowrap }
    .totals td { border-bottom: 0; font-weight: 700 }
  </style>`;
}
