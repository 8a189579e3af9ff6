import { Skeleton } from '@/components';
import { useValueQuery } from '@/core/queries';

import { analysisQuery } from '../../weather.api';
import { GddCard } from '../analysis/GddCard';

/** Shows no error of its own: the weather card above it reports the same failure. */
export function SeasonGddCard({ plotId }: { plotId: string }) {
  const { data: analysis, error } = useValueQuery(analysisQuery, { plotId });
  if (!analysis) {
    return !error && <Skeleton blockHeights={[280]} rowCount={0} />;
  }
  return <GddCard analysis={analysis} period="season" />;
}
