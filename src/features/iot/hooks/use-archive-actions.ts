import type { Device } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { archiveDeviceMutation, updateDeviceMutation } from '../devices.api';

export function useArchiveActions({ id, name }: Device) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const archiveWriter = useWrite(archiveDeviceMutation);
  const updateWriter = useWrite(updateDeviceMutation);
  const record = { recordId: id, label: name };

  return {
    async archiveDevice() {
      const isConfirmed = await requestConfirmation({
        title: t('iot.archiveTitle', { name }),
        message: t('iot.archiveMessage'),
        confirmLabel: t('iot.archive'),
        isDestructive: true,
      });
      if (
        isConfirmed &&
        (await archiveWriter.enqueue({ ...record, input: null, message: t('iot.archived') }))
      ) {
        navigation.goBack();
      }
    },
    restoreDevice: () =>
      updateWriter.enqueue({ ...record, input: { archived: false }, message: t('iot.restored') }),
  };
}
