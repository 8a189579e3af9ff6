import type { Plot } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { plotMutations } from '../plots.api';

/** Each action resolves to whether the change was stored. */
export function usePlotArchive(plot: Plot) {
  const t = useTranslate();
  const removePlot = useWrite(plotMutations.remove);
  const updatePlot = useWrite(plotMutations.update);
  const record = { recordId: plot.id, label: plot.name };

  const restorePlot = () =>
    updatePlot.enqueue({
      ...record,
      input: { archived: false },
      message: t('vineyard.plotRestored'),
    });
  const archivePlot = () =>
    removePlot.enqueue({
      ...record,
      input: null,
      message: t('vineyard.plotArchived'),
      onUndo: restorePlot,
    });
  return { archivePlot, restorePlot };
}
