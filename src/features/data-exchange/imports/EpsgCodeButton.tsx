import { useState } from 'react';

import { Button } from '@/components';
import { useTranslate } from '@/core/i18n';

import { NumberSheet } from './NumberSheet';
import type { ImportFlow } from './use-import-flow';

export function EpsgCodeButton({ flow, label }: { flow: ImportFlow; label: string }) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" icon="globe-outline" label={label} onPress={() => setIsOpen(true)} />
      <NumberSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('imports.epsg.title')}
        label={t('imports.epsg.label')}
        hint={t('imports.epsg.hint')}
        onSubmit={(epsgCode) => flow.changeOptions({ epsgCode })}
      />
    </>
  );
}
