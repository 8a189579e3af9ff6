import { StyleSheet } from 'react-native';

import {
  Button,
  FieldMessage,
  IconButton,
  Inline,
  MyLocationButton,
  Notice,
  NumberField,
  SectionTitle,
  Stack,
  useDebouncedValue,
} from '@/components';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import type { PlotLocation } from '../../hooks/use-plot-location';
import type { PlotFormState } from '../../plots.schema';
import { formatArea } from '../../vineyard-format';
import { LocationPreview } from '../LocationPreview';

export type EditorKind = 'outline' | 'pin';

/** The preview follows typed coordinates only after a pause, since each change mounts a new map. */
const PREVIEW_DELAY_MS = 600;

interface LocationFieldsProps {
  control: PlotFormState['control'];
  location: PlotLocation;
  onOpenEditor(kind: EditorKind): void;
}

export function LocationFields({ control, location, onOpenEditor }: LocationFieldsProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { geometry, pin, outlineAreaHa } = location;
  const previewPin = useDebouncedValue(pin, PREVIEW_DELAY_MS);
  const preview = previewPin && <LocationPreview location={{ ...previewPin, geometry }} />;

  return (
    <>
      <SectionTitle title={t('plotLocation.title')} />
      {geometry ? (
        <>
          {preview}
          <Inline gap="sm">
            <Button
              variant="secondary"
              icon="mdi:vector-polygon"
              label={t('plotLocation.editOutline')}
              onPress={() => onOpenEditor('outline')}
              style={styles.button}
            />
            <IconButton
              variant="destructive"
              icon="trash-outline"
              label={t('plotLocation.removeOutline')}
              onPress={location.removeOutline}
            />
          </Inline>
          <FieldMessage error={location.geometryError} />
        </>
      ) : (
        <>
          <Inline wraps gap="sm">
            <Button
              variant="secondary"
              icon="mdi:vector-polygon"
              label={t('plotLocation.drawOutline')}
              onPress={() => onOpenEditor('outline')}
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon="location-outline"
              label={t(pin ? 'plotLocation.movePin' : 'plotLocation.dropPin')}
              onPress={() => onOpenEditor('pin')}
              style={styles.button}
            />
          </Inline>
          <Inline gap="sm" align="flex-start">
            {(['lat', 'lon'] as const).map((name) => (
              <Stack key={name} fills>
                <NumberField
                  control={control}
                  name={name}
                  label={t(`fields.plot.${name}`)}
                  allowsNegative
                  normalizeText={undefined}
                />
              </Stack>
            ))}
            <Stack style={styles.locate}>
              <MyLocationButton onLocate={location.setPin} />
            </Stack>
          </Inline>
          {preview}
        </>
      )}
      <SectionTitle title={t('vineyard.size')} />
      <NumberField
        control={control}
        name="areaHa"
        label={t('fields.plot.areaHa')}
        suffix={t('units.plot.areaHa')}
        hint={geometry ? undefined : t('plotLocation.areaHint')}
      />
      {location.hasAreaMismatch && outlineAreaHa !== null && (
        <Notice
          color="warning"
          message={t('plotLocation.areaMismatch', { area: formatArea(outlineAreaHa, formatter) })}
          action={
            <Button
              variant="text"
              label={t('plotLocation.useOutlineArea')}
              onPress={location.applyOutlineArea}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, locate: { paddingTop: 6 } });
