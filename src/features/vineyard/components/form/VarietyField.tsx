import { useWatch } from 'react-hook-form';

import { Chip, ChipBar, TextField } from '@/components';
import type { Plot } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import type { PlotFormState } from '../../plots.schema';
import { suggestVarieties } from '../../varieties';

export function VarietyField({ form, otherPlots }: { form: PlotFormState; otherPlots: Plot[] }) {
  const t = useTranslate();
  const { control, setValue } = form;
  const suggestions = suggestVarieties(
    useWatch({ control, name: 'variety' }),
    otherPlots.map((plot) => plot.variety),
  );
  return (
    <>
      <TextField
        control={control}
        name="variety"
        label={t('fields.plot.variety')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipBar>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('variety', name, { shouldDirty: true })}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
