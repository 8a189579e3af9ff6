import { useState } from 'react';

import {
  Notice,
  OfflineNotice,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  Text,
} from '@/components';
import { Module, toApiError } from '@/core/api';
import { describeError, useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { announceSuccess, requestConfirmation, useIsOffline } from '@/store';
import type { ColorName, IconName } from '@/theme';

import { setModuleEnabled } from '../companies.api';

const MODULE_APPEARANCE: Record<Module, { icon: IconName; iconColor: ColorName }> = {
  customers: { icon: 'people-outline', iconColor: 'warning' },
  vineyard: { icon: 'leaf-outline', iconColor: 'primary' },
  iot: { icon: 'radio-outline', iconColor: 'sensor' },
  transport: { icon: 'mdi:truck-outline', iconColor: 'transport' },
  website: { icon: 'globe-outline', iconColor: 'ripening' },
};

export function ModulesScreen() {
  const t = useTranslate();
  const company = useCompany();
  const isOffline = useIsOffline();
  const [pendingChange, setPendingChange] = useState<{ module: Module; isEnabled: boolean }>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const confirmDisabling = (module: Module) =>
    requestConfirmation({
      title: t('modules.disableTitle', { name: t(`values.company.modules.${module}`) }),
      message: t(`modules.disableMessages.${module}`),
      confirmLabel: t('modules.disable'),
      isDestructive: true,
    });

  async function switchModule(module: Module, isEnabled: boolean): Promise<void> {
    if (pendingChange || (!isEnabled && !(await confirmDisabling(module)))) {
      return;
    }
    setPendingChange({ module, isEnabled });
    setErrorMessage(undefined);
    try {
      await setModuleEnabled(company.id, module, isEnabled);
      const name = t(`values.company.modules.${module}`);
      announceSuccess(t(isEnabled ? 'modules.enabled' : 'modules.disabled', { name }));
    } catch (error) {
      const hasActiveTrip = toApiError(error).code === 'trip_in_progress';
      setErrorMessage(hasActiveTrip ? t('modules.tripInProgress') : describeError(error));
    }
    setPendingChange(undefined);
  }

  return (
    <Screen
      title={t('modules.title')}
      subtitle={t('modules.subtitle', { name: company.name })}
      toolbar={errorMessage !== undefined && <Notice message={errorMessage} />}
    >
      <ScrollContent>
        <OfflineNotice />
        {Object.values(Module).map((module) => (
          <RowGroup key={module}>
            <SwitchRow
              {...MODULE_APPEARANCE[module]}
              title={t(`values.company.modules.${module}`)}
              subtitle={t(`modules.descriptions.${module}`)}
              value={
                pendingChange?.module === module
                  ? pendingChange.isEnabled
                  : company.modules.includes(module)
              }
              isDisabled={isOffline}
              onChange={(isEnabled) => void switchModule(module, isEnabled)}
            />
          </RowGroup>
        ))}
        <Text variant="caption" color="textSubtle" align="center">
          {t('modules.footnote')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
