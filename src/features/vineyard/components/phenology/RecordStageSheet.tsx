import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Button,
  confirmDiscard,
  DateField,
  FieldPair,
  Inline,
  Notice,
  NumberField,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
} from '@/components';
import type { PhenologyRecord, Plot } from '@/core/api';
import { useAppNavigation, useExtensions } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { StagePicker } from './StagePicker';
import { usePhenologyForm } from '../../hooks/use-phenology-form';

const PERCENT_PRESETS = ['10', '25', '50', '75', '100'];

interface RecordStageSheetProps {
  plot: Plot;
  /** The record to correct; without it a new one is added. */
  record?: PhenologyRecord;
  onClose(): void;
}

/** Open while it is mounted. */
export function RecordStageSheet({ plot, record, onClose }: RecordStageSheetProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { form, recordId, suggestedStage, latestRecord } = usePhenologyForm(plot, record);
  const { control } = form;
  const { field: stage } = useController({ control, name: 'bbch' });
  const isKeyboardVisible = useKeyboardState().isVisible;
  const offersPhoto = useExtensions('phenologyDetail').length > 0 && !record;
  const [isOpen, setIsOpen] = useState(true);

  // A swipe has already moved the sheet off screen, so "Keep editing" has to open it again.
  const requestClose = async () => {
    setIsOpen(false);
    // A submitted record can no longer be discarded; `saveRecord` closes or reopens the sheet.
    if (form.isSubmitting) {
      return;
    }
    return !form.isDirty || (await confirmDiscard()) ? onClose() : setIsOpen(true);
  };
  const saveRecord = async (onSaved?: () => void) => {
    if (await form.submit()) {
      onClose();
      onSaved?.();
    } else {
      setIsOpen(true);
    }
  };
  const getCaption = (bbch: number) => {
    if (record || !latestRecord) {
      return undefined;
    }
    if (bbch === latestRecord.bbch) {
      return t('phenology.lastRecorded', { date: formatter.formatDate(latestRecord.date) });
    }
    return bbch === suggestedStage ? t('phenology.nextStage') : undefined;
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      title={t(record ? 'phenology.correct' : 'phenology.recordStage')}
    >
      {/* Without the picker, the text fields and Save fit above the keyboard. */}
      {!isKeyboardVisible && (
        <StagePicker value={stage.value} onChange={stage.onChange} getCaption={getCaption} />
      )}
      <Text variant="rowTitle">{t('fields.phenology.percent')}</Text>
      <Controller
        control={control}
        name="percent"
        render={({ field }) => (
          <SegmentedControl
            options={PERCENT_PRESETS.map((value) => ({ value, label: `${value}%` }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldPair minWidth={130}>
        <DateField control={control} name="date" label={t('fields.phenology.date')} />
        <NumberField
          control={control}
          name="percent"
          label={t('phenology.exactPercent')}
          suffix="%"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldPair>
      <TextField
        control={control}
        name="note"
        label={t('fields.phenology.note')}
        placeholder={t('phenology.notePlaceholder')}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
      />
      {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
      <Inline wraps gap="sm">
        {offersPhoto && (
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('phenology.saveWithPhoto')}
            onPress={() => saveRecord(() => navigation.navigate('PhenologyDetail', { recordId }))}
            style={styles.button}
          />
        )}
        <Button
          label={t('phenology.save')}
          isBusy={form.isSubmitting}
          onPress={saveRecord}
          style={styles.button}
        />
      </Inline>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
