import { useState } from 'react';
import * as z from 'zod';

import {
  Button,
  Chip,
  ChipBar,
  Notice,
  NumberField,
  OfflineNotice,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '@/components';
import {
  type PlotRipeness,
  type RipenessTargetChange,
  SugarUnit,
  updatePlotRipeness,
  updateSugarSettings,
} from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePermission } from '@/store';

import { sugarSchema } from './ripeness.schema';
import { formatSugar, SUGAR_SYMBOLS } from './sugar-format';

const targetSchema = z.object({ targetSugar: sugarSchema });

export function RipenessSettings({ plotId, ripeness }: { plotId: string; ripeness: PlotRipeness }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const canChangeUnit = usePermission('manage_vineyard');
  const [openSheet, setOpenSheet] = useState<'target' | 'unit' | null>(null);
  const changeUnit = useOnlineAction((sugarUnit: SugarUnit) => updateSugarSettings({ sugarUnit }), {
    topics: ['company'],
    message: t('ripeness.unitSaved'),
  });
  const closeSheet = () => setOpenSheet(null);
  const targetText = formatSugar(ripeness.targetSugar, ripeness.sugarUnit, formatter);

  return (
    <>
      <ChipBar>
        <Chip
          icon="flag-outline"
          label={
            targetText
              ? joinDetails(t('fields.plot.targetSugar'), targetText)
              : t('ripeness.setTarget')
          }
          onPress={() => setOpenSheet('target')}
        />
        {canChangeUnit && (
          <Chip
            hasOptions
            label={t(`values.company.sugarUnit.${ripeness.sugarUnit}`)}
            onPress={() => setOpenSheet('unit')}
          />
        )}
      </ChipBar>
      <Sheet isOpen={openSheet === 'target'} onClose={closeSheet} title={t('ripeness.setTarget')}>
        <TargetForm plotId={plotId} ripeness={ripeness} onSaved={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'unit'}
        onClose={closeSheet}
        title={t('fields.company.sugarUnit')}
      >
        <Text color="textMuted">{t('ripeness.unitHint')}</Text>
        <OfflineNotice />
        <RowGroup>
          {Object.values(SugarUnit).map((unit) => (
            <Row
              key={unit}
              title={t(`values.company.sugarUnit.${unit}`)}
              isSelected={unit === ripeness.sugarUnit}
              isDisabled={changeUnit.isOffline || changeUnit.isRunning}
              onPress={async () => (await changeUnit.run(unit)) && closeSheet()}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

function TargetForm({
  plotId,
  ripeness: { sugarUnit, targetSugar },
  onSaved,
}: {
  plotId: string;
  ripeness: PlotRipeness;
  onSaved(): void;
}) {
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
