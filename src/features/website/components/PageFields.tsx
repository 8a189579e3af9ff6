import { useWatch } from 'react-hook-form';

import { MoreDetails, TextField } from '@/components';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { ImageField } from './ImageField';
import { MarkdownField } from './MarkdownField';
import type { MarkdownEditor } from '../hooks/use-markdown-editor';
import type { PageForm } from '../hooks/use-page-form';
import { formatUrl } from '../link-targets';
import { normalizeSlug } from '../slug';
import { siteQuery } from '../website.api';

export function PageFields({ form, editor }: { form: PageForm; editor: MarkdownEditor }) {
  const t = useTranslate();
  const { control } = form;
  const site = useValueQuery(siteQuery, undefined).data;
  const [title, slug, description, coverImageId] = useWatch({
    control,
    name: ['title', 'slug', 'description', 'coverImageId'],
  });

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.page.title')}
        autoFocus={title === ''}
      />
      <TextField
        control={control}
        name="slug"
        label={t('fields.page.slug')}
        hint={site && `${formatUrl(site.url)}/${normalizeSlug(slug)}`}
        normalizeText={normalizeSlug}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MarkdownField form={form} editor={editor} />
      <MoreDetails isExpanded={description !== '' || coverImageId !== null}>
        <TextField
          control={control}
          name="description"
          label={t('fields.page.description')}
          placeholder={t('pageEditor.descriptionPlaceholder')}
          multiline
        />
        <ImageField control={control} name="coverImageId" label={t('fields.page.coverImageId')} />
      </MoreDetails>
    </>
  );
}
