import { useState } from 'react';

import { Chip, OfflineNotice, Row, RowGroup, Sheet, Text } from '@/components';
import { SugarUnit, updateSugarSettings } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePermission } from '@/store';

import { useSugarUnit } from './ripeness.api';

/** Changes the company's sugar unit. Renders nothing for a role that may not change it. */
export function SugarUnitChip() {
  const t = useTranslate();
  const companyUnit = useSugarUnit();
  const canChangeUnit = usePermission('manage_vineyard');
  const [isOpen, setIsOpen] = useState(false);
  const update = useOnlineAction((sugarUnit: SugarUnit) => updateSugarSettings({ sugarUnit }), {
    topics: ['company'],
    message: t('ripeness.unitSaved'),
  });
  if (!canChangeUnit) {
    return null;
  }
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        hasOptions
        label={joinDetails(t('ripeness.unit'), t(`values.company.sugarUnit.${companyUnit}`))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('fields.company.sugarUnit')}>
        <Text color="textMuted">{t('ripeness.unitHint')}</Text>
        <OfflineNotice />
        <RowGroup>
          {Object.values(SugarUnit).map((unit) => (
            <Row
              key={unit}
              title={t(`values.company.sugarUnit.${unit}`)}
              isSelected={unit === companyUnit}
              isDisabled={update.isOffline || update.isRunning}
              onPress={async () => (await update.run(unit)) && closeSheet()}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
