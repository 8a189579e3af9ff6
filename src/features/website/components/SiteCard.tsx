import { Badge, Card, Icon, Inline, Stack, Text, Touchable } from '@/components';
import type { Site } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { createStyles, type IconName, radius, spacing } from '@/theme';

import { SiteImageView } from './SiteImageView';
import { openLink, shareLink } from '../link-actions';
import { formatUrl } from '../link-targets';

/** The site's name and address, above the page list. A site is public once any page is published. */
export function SiteCard({ site, isPublic }: { site: Site; isPublic: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Card variant="hero">
      <Inline>
        {site.logoImageId !== null && (
          <SiteImageView imageId={site.logoImageId} contentFit="contain" style={styles.logo} />
        )}
        <Stack fills>
          <Text variant="heading" color="onHero" numberOfLines={2}>
            {site.name}
          </Text>
        </Stack>
        <Badge
          hasDot
          color={isPublic ? 'heroAccent' : 'onHeroMuted'}
          label={t(isPublic ? 'site.public' : 'site.private')}
        />
      </Inline>
      <Text variant="caption" color="onHeroMuted" selectable>
        {isPublic ? formatUrl(site.url) : t('site.privateHint')}
      </Text>
      <Inline wraps gap="sm" style={styles.actions}>
        {isPublic && (
          <>
            <SiteAction
              icon="open-outline"
              label={t('site.open')}
              onPress={() => openLink(site.url)}
            />
            <SiteAction
              icon="share-outline"
              label={t('site.share')}
              onPress={() => shareLink(site.url)}
            />
          </>
        )}
        <SiteAction
          icon="color-palette-outline"
          label={t('site.customize')}
          onPress={() => navigation.navigate('SiteSettings')}
        />
      </Inline>
    </Card>
  );
}

function SiteAction({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().action}>
      <Icon name={icon} size={18} color="heroAccent" />
      <Text variant="captionStrong" color="onHero">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  logo: { width: 40, height: 40, borderRadius: radius.iconBox, backgroundColor: colors.onHero },
  actions: { marginTop: spacing.xs },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '27%',
    padding: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.heroTrack,
  },
}));
