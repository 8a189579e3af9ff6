import type { Figure } from '@/components';
import { type ColorName, getTint, lightColors } from '@/theme';

import { type Content, type Markup, markup } from './markup';

/** Stands for a value that was not recorded. */
export const MISSING_VALUE = '–';

export interface TableColumn<Row> {
  label: string;
  renderCell(row: Row): Content;
  /** Aligns the column to the right and keeps each value on one line. */
  isNumeric?: boolean;
  /** The column's cell in the last row. */
  total?: Content;
}

function renderValue(content: Content): Content {
  return content || content === 0 ? content : MISSING_VALUE;
}

export function renderSection(title: string, ...content: Content[]): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

/** A row of up to five headline numbers. */
export function renderFigures(figures: Figure[]): Markup {
  const tiles = figures.map(
    ({ label, value, unit, caption }) => markup`
      <div><h3>${label}</h3><p><b>${value}</b> ${unit}</p><small>${caption}</small></div>`,
  );
  return markup`<div class="figures">${tiles}</div>`;
}

export function renderProperties(properties: [label: string, value: Content][]): Markup {
  const items = properties.map(
    ([label, value]) => markup`<div><dt>${label}</dt><dd>${renderValue(value)}</dd></div>`,
  );
  return markup`<dl>${items}</dl>`;
}

export function renderTable<Row>(rows: Row[], columns: TableColumn<Row>[]): Markup {
  const renderRow = (tag: 'th' | 'td', getContent: (column: TableColumn<Row>) => Content) =>
    markup`<tr>${columns.map(
      (column) =>
        markup`<${tag} class="${column.isNumeric && 'numeric'}">${getContent(column)}</${tag}>`,
    )}</tr>`;
  const hasTotals = columns.some(({ total }) => total !== undefined);
  return markup`
    <table>
      <thead>${renderRow('th', ({ label }) => label)}</thead>
      <tbody>${rows.map((row) => renderRow('td', (column) => renderValue(column.renderCell(row))))}</tbody>
      ${hasTotals && markup`<tbody class="totals">${renderRow('td', ({ total }) => total)}</tbody>`}
    </table>`;
}

/** A table cell's bold text, with a smaller line beneath it for each of `details`. */
export function renderTitledCell(title: Content, ...details: Content[]): Markup {
  const lines = details.filter(Boolean).map((detail) => markup`<small>${detail}</small>`);
  return markup`<strong>${renderValue(title)}</strong>${lines}`;
}

export function renderBadge(label: string, colorName: ColorName): Markup {
  const color = lightColors[colorName];
  return markup`<span class="badge" style="color: ${color}; background: ${getTint(color)}">${label}</span>`;
}

export function renderNote(text: string): Markup {
  return markup`<p class="note">${text}</p>`;
}
