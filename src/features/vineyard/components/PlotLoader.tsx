import type { ReactNode } from 'react';

import { LoadingScreen, Skeleton } from '@/components';
import type { Plot } from '@/core/api';
import { useRouteParams } from '@/core/features';

import { usePlot } from '../hooks/use-plots';

interface PlotLoaderProps {
  /** The screen's title while the plot is loading or missing. */
  title: string;
  children(plot: Plot): ReactNode;
}

/** Loads the plot that the route's `plotId` names. `children` render the whole screen. */
export function PlotLoader({ title, children }: PlotLoaderProps) {
  const result = usePlot(useRouteParams<'PlotDetail'>().plotId);
  if (result.data) {
    return children(result.data);
  }
  return (
    <LoadingScreen
      title={title}
      result={result}
      skeleton={<Skeleton blockHeights={[180, 140]} rowCount={3} />}
    />
  );
}
