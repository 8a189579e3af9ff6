import { Badge, Card, Inline, Stack, Text } from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { CopyableValue } from './CopyableValue';
import type { SetupStep } from '../../setup-steps';

export function SetupSteps({ steps }: { steps: SetupStep[] }) {
  const t = useTranslate();
  return (
    <Card style={{ gap: spacing.lg }}>
      {steps.map(({ textKey, settings }, index) => (
        <Stack key={textKey} gap="sm">
          <Inline align="flex-start">
            <Badge color="sensor" label={String(index + 1)} />
            <Stack fills>
              <Text>{t(textKey)}</Text>
            </Stack>
          </Inline>
          {settings?.map(({ labelKey, value }) => (
            <CopyableValue key={labelKey} label={t(labelKey)} value={value} />
          ))}
        </Stack>
      ))}
    </Card>
  );
}
