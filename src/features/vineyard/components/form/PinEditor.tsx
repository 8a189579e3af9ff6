import { useState } from 'react';

import { Button } from '@/components';
import { useTranslate } from '@/core/i18n';
import type { Coordinate } from '@/platform';

import { type EditorProps, EditorScreen } from './EditorScreen';
import { Handle } from './Handle';

interface PinEditorProps extends EditorProps {
  initialPin: Coordinate | null;
  onConfirm(pin: Coordinate): void;
}

export function PinEditor({ initialPin, onConfirm, ...editor }: PinEditorProps) {
  const t = useTranslate();
  const [pin, setPin] = useState(initialPin);
  const marker = pin && {
    id: 'pin',
    coordinate: pin,
    label: t('plotLocation.title'),
    content: <Handle isFilled />,
    onDragEnd: setPin,
  };

  return (
    <EditorScreen
      {...editor}
      title={t('plotLocation.dropPin')}
      hint={t('plotLocation.pinHint')}
      isDirty={pin !== initialPin}
      map={{ label: t('plotLocation.pinMap'), markers: marker ? [marker] : [], onPress: setPin }}
      onLocate={setPin}
    >
      <Button label={t('actions.done')} isDisabled={!pin} onPress={() => pin && onConfirm(pin)} />
    </EditorScreen>
  );
}
