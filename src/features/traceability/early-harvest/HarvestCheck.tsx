import { useEffect, useEffectEvent, useState } from 'react';
import * as z from 'zod';

import { Button, Sheet } from '@/components';
import { createTextSchema, useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import type { HarvestCheckProps } from '@/features/tasks';

import { EarlyHarvestField } from './EarlyHarvestField';
import { findHarvestAllowedFrom } from '../restrictions/treatments';
import { usePlotStatus } from '../restrictions/use-plot-status';

const reasonSchema = z.object({ earlyHarvestReason: createTextSchema(500) });

/** Confirms a harvest task's change at once, unless the harvest needs a reason. */
export function HarvestCheck(props: HarvestCheckProps) {
  const { treatments } = usePlotStatus(props.plotId);
  const [allowedFrom] = useState(() => findHarvestAllowedFrom(treatments, props.date));
  const confirmChange = useEffectEvent(() => props.onConfirm());
  useEffect(() => {
    if (allowedFrom === null) {
      confirmChange();
    }
  }, [allowedFrom]);

  return allowedFrom !== null && <HarvestReasonSheet {...props} allowedFrom={allowedFrom} />;
}

function HarvestReasonSheet({
  allowedFrom,
  onConfirm,
  onCancel,
}: HarvestCheckProps & { allowedFrom: string }) {
  const t = useTranslate();
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: { earlyHarvestReason: '' },
    onSubmit: async ({ earlyHarvestReason }) => onConfirm(earlyHarvestReason),
  });
  return (
    <Sheet isOpen onClose={onCancel} title={t('earlyHarvest.giveReason')}>
      <EarlyHarvestField
        control={form.control}
        name="earlyHarvestReason"
        allowedFrom={allowedFrom}
      />
      <Button label={t('earlyHarvest.confirm')} onPress={form.submit} />
    </Sheet>
  );
}
