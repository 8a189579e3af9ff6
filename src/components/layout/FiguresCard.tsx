import { createStyles, spacing } from '@/theme';

import { Card } from './Card';
import { Inline, Stack } from './Stack';
import { Text } from '../base/Text';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
}

/** A dark card with one large figure above a row of smaller ones. */
export function FiguresCard({ headline, figures }: { headline: Figure; figures: Figure[] }) {
  const styles = useStyles();
  return (
    <Card variant="hero">
      <Stack accessible gap="none">
        <Text variant="overline" color="onHeroMuted">
          {headline.label}
        </Text>
        <Inline wraps gap="sm" align="baseline">
          <Text variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
            {headline.value}
          </Text>
          <Text variant="rowTitle" color="onHeroMuted">
            {headline.unit}
          </Text>
        </Inline>
        {Boolean(headline.caption) && (
          <Text variant="captionStrong" color="heroAccent">
            {headline.caption}
          </Text>
        )}
      </Stack>
      <Inline wraps align="flex-start" style={styles.figures}>
        {figures.map(({ label, value, unit }) => (
          <Stack key={label} accessible gap="none" style={styles.figure}>
            <Text variant="heading" color="onHero">
              {unit ? `${value} ${unit}` : value}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {label}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  figures: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.heroTrack,
  },
  figure: { flexGrow: 1 },
}));
