import { StyleSheet } from 'react-native';

import { Button, Chip, Inline, SwitchField, TextField } from '@/components';
import type { Page, SiteImage } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { radius } from '@/theme';

import { SiteImageView } from './SiteImageView';
import {
  formatImage,
  formatLink,
  insertBlock,
  type MarkdownEdit,
  replaceSelection,
} from '../markdown-edits';
import { pageListQuery } from '../website.api';
import { imageDescriptionSchema, linkSchema } from '../website.schema';

interface InsertFormProps {
  onInsert(edit: MarkdownEdit): void;
}

export function InsertLinkForm({
  selectedText,
  onInsert,
}: InsertFormProps & { selectedText: string }) {
  const t = useTranslate();
  const pages = useCollection(pageListQuery, undefined).data ?? [];
  const publishedPages = pages.filter(({ status }) => status === 'published');

  const form = useAppForm({
    schema: linkSchema,
    defaultValues: { label: selectedText, target: '', isButton: false },
    async onSubmit({ label, target, isButton }) {
      const link = formatLink(label || target.replace(/^(tel|mailto):/, ''), target);
      // The site renders a paragraph that holds only links as buttons.
      onInsert((state) =>
        isButton ? insertBlock(replaceSelection(state, ''), link) : replaceSelection(state, link),
      );
    },
  });
  const { control } = form;

  const selectPage = ({ slug, title }: Page) => {
    form.setValue('target', `/${slug}`, { shouldValidate: true });
    form.setValue('label', form.getValues('label') || title);
  };

  return (
    <>
      <TextField control={control} name="label" label={t('pageEditor.link.label')} />
      <TextField
        control={control}
        name="target"
        label={t('pageEditor.link.target')}
        hint={t('pageEditor.link.targetHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {publishedPages.length > 0 && (
        <Inline wraps gap="sm" style={styles.pages}>
          {publishedPages.map((page) => (
            <Chip key={page.id} label={page.title} onPress={() => selectPage(page)} />
          ))}
        </Inline>
      )}
      <SwitchField control={control} name="isButton" label={t('pageEditor.link.isButton')} />
      <Button label={t('pageEditor.insert')} onPress={form.submit} />
    </>
  );
}

export function InsertImageForm({ image, onInsert }: InsertFormProps & { image: SiteImage }) {
  const t = useTranslate();
  const form = useAppForm({
    schema: imageDescriptionSchema,
    defaultValues: { altText: '' },
    onSubmit: async ({ altText }) =>
      onInsert((state) => insertBlock(state, formatImage(altText, image.path))),
  });

  return (
    <>
      <SiteImageView imageId={image.id} contentFit="contain" style={styles.image} />
      <TextField
        control={form.control}
        name="altText"
        label={t('pageEditor.altText')}
        hint={t('pageEditor.altTextHint')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Button label={t('pageEditor.insert')} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { rowGap: 0 },
  image: { height: 160, borderRadius: radius.input },
});
