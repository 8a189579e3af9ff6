import { useState } from 'react';

import {
  Button,
  Notice,
  OptionSheet,
  PickerButton,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  Skeleton,
} from '@/components';
import type { Device } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useRecord, useValueQuery } from '@/core/queries';
import { getApiUrl } from '@/core/session';

import { ConnectionStatus } from './ConnectionStatus';
import { SetupSteps } from './SetupSteps';
import { DeviceTokenCard, IntegrationTokenCard } from './TokenCards';
import { type DeviceRegistration, deviceQuery, metricSuggestionsQuery } from '../../devices.api';
import {
  buildSampleReading,
  findSetupWarning,
  HARDWARE_KINDS,
  type HardwareKind,
  listSetupSteps,
  usesIntegrationToken,
} from '../../setup-steps';

interface DeviceSetupProps {
  deviceId: string;
  /** The response that created the device, which shows its token even if no later request succeeds. */
  registration?: DeviceRegistration;
  onDone(): void;
}

export function DeviceSetup({ deviceId, registration, onDone }: DeviceSetupProps) {
  const t = useTranslate();
  const result = useRecord(deviceQuery, deviceId);
  const device = result.data ?? registration?.device;
  return (
    <Screen title={t('iot.setup.title')} subtitle={device?.name}>
      <ScrollContent>
        <QueryView
          result={{ ...result, data: device }}
          skeleton={<Skeleton blockHeights={[80, 60, 160, 240]} rowCount={0} />}
        >
          {(loadedDevice) => (
            <SetupGuide device={loadedDevice} initialToken={registration?.token} />
          )}
        </QueryView>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('actions.done')} onPress={onDone} />
      </ScreenFooter>
    </Screen>
  );
}

/** Tokens exist only in component state, so they are discarded when the screen closes. */
function SetupGuide({ device, initialToken }: { device: Device; initialToken?: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data: suggestions = [] } = useValueQuery(metricSuggestionsQuery, undefined);
  const [hardware, setHardware] = useState<HardwareKind>(device.devEui ? 'thingsStack' : 'http');
  const [deviceToken, setDeviceToken] = useState(initialToken);
  const [integrationToken, setIntegrationToken] = useState<string>();

  const isIntegration = usesIntegrationToken(hardware);
  const warningKey = findSetupWarning(hardware, device);
  const steps = listSetupSteps(hardware, {
    apiUrl: getApiUrl().replace(/\/$/, ''),
    token: (isIntegration ? integrationToken : deviceToken) ?? t('iot.token.placeholder'),
    sampleReading: buildSampleReading(device, suggestions),
  });

  return (
    <>
      <ConnectionStatus device={device} />
      <HardwarePicker value={hardware} onChange={setHardware} />
      {warningKey && (
        <Notice
          color="warning"
          message={t(warningKey)}
          action={
            <Button
              variant="text"
              label={t('actions.edit')}
              onPress={() => navigation.navigate('EditDevice', { deviceId: device.id })}
            />
          }
        />
      )}
      {isIntegration ? (
        <IntegrationTokenCard token={integrationToken} onChange={setIntegrationToken} />
      ) : (
        <DeviceTokenCard device={device} token={deviceToken} onChange={setDeviceToken} />
      )}
      <SetupSteps steps={steps} />
    </>
  );
}

function HardwarePicker({
  value,
  onChange,
}: {
  value: HardwareKind;
  onChange(hardware: HardwareKind): void;
}) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={t('iot.setup.hardware')}
        valueText={t(`iot.hardware.${value}.name`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('iot.setup.hardware')}
        options={HARDWARE_KINDS.map((kind) => ({
          value: kind,
          label: t(`iot.hardware.${kind}.name`),
          description: t(`iot.hardware.${kind}.description`),
        }))}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
