import { renderFigures, renderNote, renderSection, renderTable, renderTitledCell } from './blocks';
import { renderChart, renderRanking } from './charts';
import { type Content, markup } from './markup';
import {
  type Cell,
  type ReportBlock,
  type ReportContent,
  splitCell,
} from '../content/report-content';

function renderCell(cell: Cell | undefined, columnIndex: number): Content {
  const { text, details } = splitCell(cell);
  if (columnIndex === 0) {
    return renderTitledCell(text, ...details);
  }
  if (text?.includes('\n')) {
    return markup`<div class="lines">${text}</div>`;
  }
  return text && [text, details.map((detail) => markup`<small>${detail}</small>`)];
}

function renderBlock(block: ReportBlock): Content {
  switch (block.kind) {
    case 'chart':
      return renderChart(block);
    case 'ranking':
      return renderRanking(block.title, block.bars, block.color);
    case 'table': {
      const columns = block.columns.map((column, index) => ({
        ...column,
        renderCell: (row: Cell[]) => renderCell(row[index], index),
      }));
      return renderSection(block.title, renderTable(block.rows, columns));
    }
  }
}

export function renderReport({ headline, figures, blocks, notes }: ReportContent): Content {
  return [
    renderFigures([headline, ...figures]),
    blocks.map((block) => block && renderBlock(block)),
    notes.map((note) => note && renderNote(note)),
  ];
}
