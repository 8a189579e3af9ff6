import {
  ApiError,
  type NewSprayedProduct,
  type Product,
  type Spray,
  type SprayedProduct,
} from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { currentTasksQuery, isOpen, taskMutations } from '@/features/tasks';
import { usePlots } from '@/features/vineyard';

import { findCoveredTask, findStageOn, listProductSnapshots, resolveTimes } from './spray-drafts';
import { getSprayTitle, type SprayInput, sprayMutations } from './sprays.api';
import type { SprayValues } from './sprays.schema';

/** Returns the submit function of the spray form, which updates `spray` or creates a record. */
export function useSaveSpray(spray: Spray | undefined, products: Product[]) {
  const t = useTranslate();
  const formatter = useFormatter();
  const plots = usePlots();
  const tasks = useCollection(currentTasksQuery, undefined).data ?? [];
  const create = useWrite(sprayMutations.create);
  const update = useWrite(sprayMutations.update);
  const updateTask = useWrite(taskMutations.update);
  const snapshots = listProductSnapshots(products, spray);

  function resolveProduct({ productId, dose }: NewSprayedProduct): SprayedProduct {
    const snapshot = snapshots.find((candidate) => candidate.productId === productId);
    if (!snapshot) {
      throw new ApiError(
        { status: 0, code: 'not_found', fieldErrors: [] },
        `product ${productId} is not cached`,
      );
    }
    return { ...snapshot, dose };
  }

  async function createRecord(values: SprayValues, input: SprayInput): Promise<void> {
    const sprayedPlots = values.plots.map((plot) => ({
      ...plot,
      bbch: plot.bbch ?? findStageOn(plots.get(plot.plotId), values.date),
      taskId: plot.taskId ?? findCoveredTask(tasks, plot.plotId, values, formatter)?.id ?? null,
    }));
    await create.submit({
      recordId: generateId(),
      label: getSprayTitle(input),
      input: { ...input, plots: sprayedPlots },
      message: t('sprays.saved'),
    });
    // The server completes these tasks too; the writes show that while the record is unsent.
    for (const task of tasks.filter(isOpen)) {
      if (sprayedPlots.some(({ taskId }) => taskId === task.id)) {
        await updateTask.enqueue({
          recordId: task.id,
          label: task.title,
          input: { status: 'done' },
        });
      }
    }
  }

  return async (values: SprayValues, changes: Partial<SprayValues>) => {
    const { date, startTime, endTime, ...fields } = values;
    const times = resolveTimes({ date, startTime, endTime }, formatter);
    const input = { ...fields, ...times, products: values.products.map(resolveProduct) };
    if (!spray) {
      return createRecord(values, input);
    }
    const hasNewTimes = ['date', 'startTime', 'endTime'].some((name) => name in changes);
    const changedEntries = Object.entries(input).filter(([name]) => name in changes);
    return update.submit({
      recordId: spray.id,
      label: getSprayTitle(input),
      input: { ...Object.fromEntries(changedEntries), ...(hasNewTimes && times) },
      message: t('sprays.saved'),
    });
  };
}
