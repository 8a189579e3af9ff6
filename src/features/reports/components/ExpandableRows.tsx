import { type ReactElement, useState } from 'react';

import { Button, RowGroup } from '@/components';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 30;

interface ExpandableRowsProps<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** The first rows of a long list inside a scrolling screen, with a button that shows more. */
export function ExpandableRows<Item>({ items, renderItem }: ExpandableRowsProps<Item>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('reports.showMore', {
            remaining: formatter.formatNumber(items.length - rowCount),
          })}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
