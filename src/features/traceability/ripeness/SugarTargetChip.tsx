import { useState } from 'react';
import * as z from 'zod';

import { Button, Chip, Notice, NumberField, OfflineNotice, Sheet } from '@/components';
import { type PlotRipeness, type RipenessTargetChange, updatePlotRipeness } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { SUGAR_SYMBOLS } from '@/features/vineyard';

import { sugarSchema } from './ripeness.schema';
import { formatSugar } from './sugar-format';

const targetSchema = z.object({ targetSugar: sugarSchema });

interface SugarTargetProps {
  plotId: string;
  ripeness: PlotRipeness;
}

export function SugarTargetChip({ plotId, ripeness }: SugarTargetProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const targetText = formatSugar(ripeness.targetSugar, ripeness.sugarUnit, useFormatter());
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        icon="flag-outline"
        label={targetText ? joinDetails(t('ripeness.target'), targetText) : t('ripeness.setTarget')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('ripeness.setTarget')}>
        <TargetForm plotId={plotId} ripeness={ripeness} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

function TargetForm({
  plotId,
  ripeness: { sugarUnit, targetSugar },
  onSaved,
}: SugarTargetProps & { onSaved(): void }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const saveTarget = useOnlineAction(
    (change: RipenessTargetChange) => updatePlotRipeness(plotId, change),
    { topics: ['sample'], message: t('ripeness.targetSaved') },
  );
  const form = useAppForm({
    schema: targetSchema,
    defaultValues: { targetSugar: formatter.formatNumberInput(targetSugar) },
    onSubmit: (values) => saveTarget.submit({ ...values, sugarUnit }),
  });
  const submitTarget = async () => (await form.submit()) && onSaved();

  return (
    <>
      <NumberField
        control={form.control}
        name="targetSugar"
        label={t('fields.plot.targetSugar')}
        suffix={SUGAR_SYMBOLS[sugarUnit]}
        returnKeyType="done"
        onSubmitEditing={submitTarget}
      />
      <OfflineNotice />
      {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
      <Button
        label={t('actions.save')}
        isBusy={form.isSubmitting}
        isDisabled={saveTarget.isOffline}
        onPress={submitTarget}
      />
    </>
  );
}
