import { Card, Inline, Stack, Text } from '@/components';
import { createStyles, spacing } from '@/theme';

interface HeroCardProps {
  overline: string;
  value: string;
  caption?: string;
  figures: { label: string; value: string }[];
}

/** The dark card at the top of a record: one headline value above a row of smaller ones. */
export function HeroCard({ overline, value, caption, figures }: HeroCardProps) {
  const styles = useStyles();
  return (
    <Card variant="hero">
      <Stack gap="xs">
        <Text variant="overline" color="onHeroMuted">
          {overline}
        </Text>
        <Text variant="title" color="onHero">
          {value}
        </Text>
        {Boolean(caption) && <Text color="heroAccent">{caption}</Text>}
      </Stack>
      <Inline wraps align="flex-start" style={styles.figures}>
        {figures.map((figure) => (
          <Stack key={figure.label} gap="none" style={styles.figure}>
            <Text variant="caption" color="onHeroMuted">
              {figure.label}
            </Text>
            <Text variant="rowTitle" color="onHero">
              {figure.value}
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
