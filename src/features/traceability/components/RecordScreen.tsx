import type { ReactNode } from 'react';

import { LoadingScreen, Skeleton } from '@/components';
import type { QueryResult } from '@/core/queries';

interface RecordScreenProps<Item> {
  /** The screen's title while the record is loading or missing. */
  title: string;
  result: QueryResult<Item>;
  /** Renders the whole screen. */
  children(record: Item): ReactNode;
}

export function RecordScreen<Item>({ title, result, children }: RecordScreenProps<Item>) {
  if (result.data !== undefined) {
    return children(result.data);
  }
  return (
    <LoadingScreen
      title={title}
      result={result}
      skeleton={<Skeleton blockHeights={[150]} rowCount={4} />}
    />
  );
}
