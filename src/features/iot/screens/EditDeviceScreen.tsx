import { FormLoader } from '@/components';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { DeviceForm } from '../components/form/DeviceForm';
import { deviceQuery, updateDeviceMutation } from '../devices.api';

export function EditDeviceScreen() {
  const t = useTranslate();
  const result = useRecord(deviceQuery, useRouteParams<'EditDevice'>().deviceId);
  const updateDevice = useWrite(updateDeviceMutation);
  return (
    <FormLoader title={t('iot.editDevice')} result={result}>
      {(device) => (
        <DeviceForm
          device={device}
          onSubmit={({ name }, changes) =>
            updateDevice.submit({
              recordId: device.id,
              label: name,
              input: changes,
              message: t('iot.saved'),
            })
          }
        />
      )}
    </FormLoader>
  );
}
