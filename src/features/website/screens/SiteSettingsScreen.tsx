import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormLoader,
  FormScreen,
  IconButton,
  Notice,
  SectionTitle,
  SelectField,
  TextField,
} from '@/components';
import { type Site, type SiteChanges, updateSite } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { isTranslationKey, type Translate, useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useCollection, useValueQuery } from '@/core/queries';

import { AppearanceFields } from '../components/AppearanceFields';
import { ImageField } from '../components/ImageField';
import { MenuFields } from '../components/MenuFields';
import { SitePreviewModal } from '../components/SitePreviewModal';
import { formatUrl } from '../link-targets';
import { normalizeSlug } from '../slug';
import { pageListQuery, siteQuery } from '../website.api';
import { type SiteContent, siteSchema } from '../website.schema';

/** BCP 47 tags of the languages offered for a site's pages. */
const SITE_LANGUAGES = ['en', 'es', 'pt', 'fr', 'it', 'de'];

/** Includes `currentTag`, because the API accepts any language. */
function listLanguageOptions(t: Translate, currentTag: string) {
  return [...new Set([...SITE_LANGUAGES, currentTag])].map((tag) => {
    const key = `values.site.language.${tag}`;
    return { value: tag, label: isTranslationKey(key) ? t(key) : tag };
  });
}

export function SiteSettingsScreen() {
  const t = useTranslate();
  const result = useValueQuery(siteQuery, undefined);
  return (
    <FormLoader title={t('site.settings')} result={result}>
      {(site) => <SiteSettingsForm site={site} />}
    </FormLoader>
  );
}

function SiteSettingsForm({ site }: { site: Site }) {
  const t = useTranslate();
  const pages = useCollection(pageListQuery, undefined).data ?? [];
  const [previewedSite, setPreviewedSite] = useState<SiteContent>();
  const saveSite = useOnlineAction((changes: SiteChanges) => updateSite(changes), {
    topics: ['site'],
    message: t('site.saved'),
  });

  const form = useAppForm({
    schema: siteSchema,
    defaultValues: {
      ...site,
      description: site.description ?? '',
      email: site.email ?? '',
      phone: site.phone ?? '',
      address: site.address ?? '',
    },
    onSubmit: (_, changes) => saveSite.submit(changes),
  });
  const { control } = form;
  const slug = normalizeSlug(useWatch({ control, name: 'slug' }));
  const url = site.url.slice(0, -site.slug.length) + slug;

  return (
    <FormScreen
      form={form}
      title={t('site.settings')}
      subtitle={t('site.settingsHint')}
      requiresConnection
      actions={
        <IconButton
          icon="eye-outline"
          label={t('site.preview')}
          onPress={form.handleSubmit((content) => setPreviewedSite(content))}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.site.name')}
        autoCapitalize="words"
      />
      <TextField control={control} name="description" label={t('fields.site.description')} />
      <TextField
        control={control}
        name="slug"
        label={t('fields.site.slug')}
        hint={formatUrl(url)}
        normalizeText={normalizeSlug}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {site.isSlugReserved && slug !== site.slug && (
        <Notice
          color="transport"
          icon="information-circle-outline"
          message={t('site.slugRedirects')}
        />
      )}
      <SelectField
        control={control}
        name="language"
        label={t('fields.site.language')}
        options={listLanguageOptions(t, site.language)}
      />
      <ImageField control={control} name="logoImageId" label={t('fields.site.logoImageId')} />

      <SectionTitle title={t('site.appearance')} />
      <AppearanceFields control={control} />

      {pages.length > 0 && (
        <>
          <SectionTitle title={t('site.menu')} />
          <MenuFields control={control} pages={pages} />
        </>
      )}

      <SectionTitle title={t('site.contact')} />
      <TextField
        control={control}
        name="email"
        label={t('fields.site.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.site.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="address"
        label={t('fields.site.address')}
        hint={t('site.contactHint')}
        autoCapitalize="words"
        multiline
      />
      {previewedSite && (
        <SitePreviewModal
          site={previewedSite}
          url={url}
          pages={pages}
          onClose={() => setPreviewedSite(undefined)}
        />
      )}
    </FormScreen>
  );
}
