import { addTranslations } from '@/core/i18n';

import { renderTable } from './blocks';
import { renderChart } from './charts';
import { buildPdfRequest } from './document';
import { markup } from './markup';
import { translations } from '../locales';

addTranslations(translations);

test('interpolated text is escaped in elements and attributes', () => {
  const name = `"><img src='x'>&`;

  expect(markup`<p title="${name}">`.source).toBe(
    '<p title="&#34;&#62;&#60;img src=&#39;x&#39;&#62;&#38;">',
  );
});

test('nested markup is not escaped again', () => {
  const items = ['A & B'].map((name) => markup`<li>${name}</li>`);

  expect(markup`<ul>${items}</ul>`.source).toBe('<ul><li>A &#38; B</li></ul>');
});

test('a table tells zero from a missing value', () => {
  const { source } = renderTable([0, null], [{ label: 'Rain', renderCell: (value) => value }]);

  expect([...source.matchAll(/>([^<]*)<\/td>/g)].map(([, text]) => text)).toEqual(['0', '–']);
});

test('a chart line has a gap where a value is missing', () => {
  const { source } = renderChart({
    title: 'Temperature',
    series: [{ label: 'Mean', color: 'sensor', values: [1, 2, null, 4, 5] }],
    axisLabels: [],
  });

  expect(source.match(/class="series " d="([^"]*)"/)?.[1]?.match(/M/g)).toHaveLength(2);
});

test('a chart labels its limit', () => {
  const { source } = renderChart({
    title: 'Temperature',
    series: [{ label: 'Mean', color: 'sensor', values: [20, 30] }],
    limits: [{ value: 28, side: 'above', label: 'Max 28 °C' }],
    axisLabels: [],
  });

  expect(source).toContain('>Max 28 °C</text>');
});

test('the running title is written as CSS escapes', () => {
  const { html } = buildPdfRequest({ title: '<', content: [] }, "'", 0);

  expect(html).toContain("content: '\\27\\20\\b7\\20\\3c'");
});

test('a title with path characters gives a plain file name', () => {
  const { fileName } = buildPdfRequest({ title: '../Lot 26/04: Viña', content: [] }, 'Agro', 0);

  expect(fileName).toBe('Lot-26-04-Viña.pdf');
});
