import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import {
  DateField,
  FieldPair,
  FormLoader,
  FormScreen,
  MoreDetails,
  Notice,
  NumberField,
  SectionTitle,
  TextField,
} from '@/components';
import type { Plot, Product, Spray, Task } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter, useNow } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { useDirectory } from '@/features/members';
import { buildDoseFields, taskQuery } from '@/features/tasks';
import { plotQuery } from '@/features/vineyard';
import { useUser } from '@/store';

import { ProductMix } from '../products/ProductMix';
import { useProductList } from '../products/products.api';
import { describeRestriction } from '../restrictions/restriction-text';
import { computeIntervalEnds, mergeRestrictions } from '../restrictions/treatments';
import { buildPlotFields, buildSprayFields, listProductSnapshots } from '../sprays/spray-drafts';
import { SprayedPlotFields } from '../sprays/SprayedPlotFields';
import { sprayQuery, useRecentSprays } from '../sprays/sprays.api';
import { type SprayControl, type SprayFields, spraySchema } from '../sprays/sprays.schema';
import { useSaveSpray } from '../sprays/use-save-spray';

export function SprayFormScreen() {
  const t = useTranslate();
  const { sprayId, taskId, plotId: requestedPlotId } = useRouteParams<'SprayForm'>();
  const products = useProductList();
  const spray = useRecord(sprayQuery, sprayId);
  const task = useRecord(taskQuery, taskId);
  const plotId = task.data?.plotId ?? requestedPlotId;
  const plot = useRecord(plotQuery, plotId);
  const missingResult = [sprayId && spray, taskId && task, plotId && plot, products].find(
    (result) => result && !result.data,
  );
  const sources = {
    spray: spray.data,
    task: task.data,
    plot: plot.data,
    products: products.data ?? [],
  };

  return (
    <FormLoader<SprayFormProps>
      title={t(sprayId ? 'sprays.edit' : 'sprays.record')}
      result={
        missingResult ? { ...missingResult, data: undefined } : { ...products, data: sources }
      }
    >
      {(props) => <SprayForm {...props} />}
    </FormLoader>
  );
}

interface SprayFormProps {
  spray?: Spray;
  /** The task and the plot that prefill a new record. */
  task?: Task;
  plot?: Plot;
  products: Product[];
}

function useDefaultFields({ spray, task, plot }: SprayFormProps): SprayFields {
  const formatter = useFormatter();
  const recentSprays = useRecentSprays();
  const userName = useUser()?.displayName;
  const assigneeName = useDirectory().get(task?.assigneeId ?? '')?.name;
  const [openedAt] = useState(Date.now);
  if (spray) {
    return buildSprayFields(spray, formatter);
  }
  const sprayedAt = task?.doneAt ?? task?.interruptedAt ?? openedAt;
  return {
    plots: plot ? [buildPlotFields(plot, task?.id ?? null, recentSprays, formatter)] : [],
    products: buildDoseFields(task?.plannedProducts ?? [], formatter),
    date: formatter.toDate(sprayedAt),
    startTime: null,
    endTime: formatter.toTimeOfDay(sprayedAt),
    operatorName: (task?.assigneeId ? assigneeName : userName) ?? '',
    target: '',
    note: '',
  };
}

function SprayForm(props: SprayFormProps) {
  const t = useTranslate();
  const { spray, task, products } = props;
  const form = useAppForm({
    schema: spraySchema,
    defaultValues: useDefaultFields(props),
    onSubmit: useSaveSpray(spray, products),
  });
  const { control } = form;
  const mix = useFieldArray({ control, name: 'products' });
  const { errors } = useFormState({ control });

  return (
    <FormScreen
      form={form}
      title={t(spray ? 'sprays.edit' : 'sprays.record')}
      subtitle={task?.title}
      submitLabel={t('sprays.save')}
    >
      <SprayedPlotFields control={control} />
      <ProductMix
        title={t('fields.spray.products')}
        entries={mix.fields}
        recordedProducts={spray?.products}
        error={errors.products?.root?.message ?? errors.products?.message}
        renderDoseField={(index, fieldProps) => (
          <NumberField {...fieldProps} control={control} name={`products.${index}.dose`} />
        )}
        onAdd={(entry) => mix.append(entry, { shouldFocus: entry.dose === '' })}
        onRemove={mix.remove}
      />
      <SectionTitle title={t('sprays.whenAndWho')} />
      <FieldPair>
        <DateField control={control} name="date" label={t('fields.spray.date')} />
        <DateField
          control={control}
          name="endTime"
          mode="time"
          label={t('fields.spray.sprayedAt')}
        />
      </FieldPair>
      <TextField
        control={control}
        name="operatorName"
        label={t('fields.spray.operatorName')}
        autoCapitalize="words"
      />
      <RestrictionPreview {...props} control={control} />
      <MoreDetails isExpanded={Boolean(spray?.startedAt ?? spray?.target ?? spray?.note)}>
        <DateField
          control={control}
          name="startTime"
          mode="time"
          label={t('fields.spray.startedAt')}
          isOptional
        />
        <TextField control={control} name="target" label={t('fields.spray.target')} />
        <TextField control={control} name="note" label={t('fields.spray.note')} multiline />
      </MoreDetails>
    </FormScreen>
  );
}

/** Shows the restriction that saving the form will cause. */
function RestrictionPreview({
  control,
  spray,
  products,
}: SprayFormProps & { control: SprayControl }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const [entries, date, endTime] = useWatch({ control, name: ['products', 'date', 'endTime'] });
  const snapshots = listProductSnapshots(products, spray);
  const mix = entries.flatMap(
    (entry) => snapshots.find(({ productId }) => productId === entry.productId) ?? [],
  );
  const intervalEnds = computeIntervalEnds(mix, formatter.toInstant(date, endTime), date);
  const restriction = mergeRestrictions(
    [{ ...intervalEnds, isSpraying: false, isIntervalUnknown: false }],
    now,
    formatter.toDate(now),
  );
  if (!restriction || mix.length === 0) {
    return null;
  }
  const { icon, title, details } = describeRestriction(restriction, now, t, formatter);
  return <Notice icon={icon} color="warning" title={title} message={details} />;
}
