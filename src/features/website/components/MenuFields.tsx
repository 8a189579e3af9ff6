import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldMessage, IconButton, Inline, Row, RowGroup, SelectField } from '@/components';
import type { Page } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { moveItem } from '@/core/move-item';
import { spacing } from '@/theme';

import { listMenuPages } from '../menu-order';
import type { SiteContent, SiteValues } from '../website.schema';

interface MenuFieldsProps {
  control: Control<SiteValues, unknown, SiteContent>;
  pages: Page[];
}

/** The home page, the menu order and the pages that only the footer links to. */
export function MenuFields({ control, pages }: MenuFieldsProps) {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name: 'menuPageIds' });
  const footerPageIds = useWatch({ control, name: 'footerPageIds' });
  const menuPages = listMenuPages(pages, { menuPageIds: field.value, footerPageIds });
  const menuPageIds = menuPages.map(({ id }) => id);

  const describePage = ({ status }: Page) =>
    status === 'draft' ? t('site.hiddenDraft') : undefined;
  const options = pages.map((page) => ({
    value: page.id,
    label: page.title,
    description: describePage(page),
  }));

  return (
    <>
      <SelectField
        control={control}
        name="homePageId"
        label={t('fields.site.homePageId')}
        noneLabel={t('site.firstMenuPage')}
        options={options}
      />
      {menuPages.length > 0 && (
        <RowGroup>
          {menuPages.map((page, index) => (
            <Row
              key={page.id}
              title={page.title}
              subtitle={describePage(page)}
              trailing={
                <Inline gap="none" style={styles.moveButtons}>
                  <IconButton
                    variant="text"
                    icon="arrow-up"
                    label={t('site.moveUp', { title: page.title })}
                    isDisabled={index === 0}
                    onPress={() => field.onChange(moveItem(menuPageIds, index, -1))}
                    style={index === 0 && styles.disabled}
                  />
                  <IconButton
                    variant="text"
                    icon="arrow-down"
                    label={t('site.moveDown', { title: page.title })}
                    isDisabled={index === menuPages.length - 1}
                    onPress={() => field.onChange(moveItem(menuPageIds, index, 1))}
                    style={index === menuPages.length - 1 && styles.disabled}
                  />
                </Inline>
              }
            />
          ))}
        </RowGroup>
      )}
      <FieldMessage error={fieldState.error?.message} />
      <SelectField
        isMultiple
        control={control}
        name="footerPageIds"
        label={t('fields.site.footerPageIds')}
        hint={t('site.footerHint')}
        options={options}
      />
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  disabled: { opacity: 0.35 },
});
