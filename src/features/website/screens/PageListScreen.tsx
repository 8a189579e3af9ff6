import { useState } from 'react';

import {
  ActionMenu,
  ActionMenuItem,
  Button,
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  RecordList,
  Row,
  RowGroup,
  Screen,
  useHeaderSearch,
} from '@/components';
import type { Page } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection, useValueQuery } from '@/core/queries';

import { PageRow } from '../components/PageRow';
import { SiteCard } from '../components/SiteCard';
import { findHomePage, sortBySitePosition } from '../menu-order';
import {
  useEditsKeyBuilder,
  useHasUnsavedEdits,
  useUnsavedEditsStore,
} from '../unsaved-edits.store';
import { pageListQuery, siteQuery } from '../website.api';

const FILTERS = ['all', 'published', 'draft', 'changed'] as const;
/** A longer list gets a search button. */
const MAX_UNSEARCHED_PAGE_COUNT = 8;

type PageFilter = (typeof FILTERS)[number];

function filterPages(pages: Page[], filter: PageFilter): Page[] {
  return pages.filter((page) =>
    filter === 'changed' ? page.hasUnpublishedChanges : filter === 'all' || page.status === filter,
  );
}

export function PageListScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const search = useHeaderSearch(t('pages.search'));
  const [filter, setFilter] = useState<PageFilter>('all');
  const result = useCollection(pageListQuery, undefined);
  const site = useValueQuery(siteQuery, undefined).data;

  const pagesByTitle = result.data ?? [];
  const pages = site ? sortBySitePosition(pagesByTitle, site) : pagesByTitle;
  const publishedCount = filterPages(pages, 'published').length;
  const draftCount = pages.length - publishedCount;
  const homePage = site && findHomePage(pages, site);
  const isSearching = search.text !== '';
  const visiblePages = filterPages(pages, filter).filter(
    ({ title, slug, description, bodyMd }) =>
      !isSearching || matchesSearch(search.text, [title, slug, description, bodyMd]),
  );

  const addPage = () => navigation.navigate('NewPage');
  const clearFilters = () => {
    search.clear();
    setFilter('all');
  };

  return (
    <Screen
      title={t('website.title')}
      subtitle={joinDetails(
        publishedCount > 0 && t('website.publishedCount', { count: publishedCount }),
        draftCount > 0 && t('website.draftCount', { count: draftCount }),
      )}
      actions={
        <>
          {(pages.length > MAX_UNSEARCHED_PAGE_COUNT || search.field) && search.button}
          <WebsiteMenu />
          <IconButton variant="primary" icon="add" label={t('pages.newPage')} onPress={addPage} />
        </>
      }
      toolbar={search.field}
    >
      <RecordList
        result={result}
        items={visiblePages}
        activeFilter={
          (isSearching || filter !== 'all') && { search: search.text, onClear: clearFilters }
        }
        renderItem={(page) => <PageRow page={page} isHomePage={page.id === homePage?.id} />}
        header={
          <>
            {site && result.data && !isSearching && (
              <SiteCard site={site} isPublic={publishedCount > 0} />
            )}
            <UnsavedPageRow />
            {pages.length > 0 && (
              <ChipBar>
                {FILTERS.map((name) => (
                  <Chip
                    key={name}
                    label={t(`pages.filters.${name}`)}
                    isSelected={name === filter}
                    onPress={() => setFilter(name)}
                  />
                ))}
              </ChipBar>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="globe-outline"
            color="ripening"
            title={t('pages.emptyTitle')}
            message={t('pages.emptyMessage')}
          >
            <Button icon="add" label={t('pages.addPage')} onPress={addPage} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function WebsiteMenu() {
  const t = useTranslate();
  const { navigate } = useAppNavigation();
  return (
    <ActionMenu title={t('website.title')}>
      <ActionMenuItem
        icon="color-palette-outline"
        label={t('site.settings')}
        onPress={() => navigate('SiteSettings')}
      />
      <ActionMenuItem
        icon="images-outline"
        label={t('siteImages.title')}
        onPress={() => navigate('SiteImages')}
      />
      <ActionMenuItem
        icon="trash-outline"
        label={t('pages.deletedTitle')}
        onPress={() => navigate('DeletedPages')}
      />
    </ActionMenu>
  );
}

/** Leads back to a new page that was started but never saved. */
function UnsavedPageRow() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const key = useEditsKeyBuilder()(undefined);
  const title = useUnsavedEditsStore(({ editsByKey }) => editsByKey[key]?.title);
  return (
    useHasUnsavedEdits(undefined) && (
      <RowGroup>
        <Row
          icon="create-outline"
          iconColor="transport"
          title={title ?? t('pages.untitled')}
          subtitle={t('pages.continueWriting')}
          onPress={() => navigation.navigate('NewPage')}
        />
      </RowGroup>
    )
  );
}
