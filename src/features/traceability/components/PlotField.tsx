import type { FieldValues } from 'react-hook-form';

import { Button, type FieldProps, SelectField } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePlotOptions } from '@/features/vineyard';

export function PlotField<Input extends FieldValues, Output>(
  props: Pick<FieldProps<Input, Output>, 'control' | 'name'>,
) {
  const t = useTranslate();
  return (
    <>
      <SelectField {...props} label={t('entities.plot')} options={usePlotOptions()} />
      <FirstPlotButton />
    </>
  );
}

/** Renders only while the company has no plot. */
export function FirstPlotButton() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    usePlotOptions().length === 0 && (
      <Button
        variant="secondary"
        icon="add"
        label={t('vineyard.addPlot')}
        onPress={() => navigation.navigate('PlotForm')}
      />
    )
  );
}
