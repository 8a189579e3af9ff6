import { buildPage, buildSite, PUBLISHED_FIELDS } from '@dev/fake-api/records/website';

import { findHomePage, listMenuPages, sortBySitePosition } from './menu-order';

const pages = [
  buildPage({ id: 'newer', createdAt: 3, ...PUBLISHED_FIELDS }),
  buildPage({ id: 'older', createdAt: 2, ...PUBLISHED_FIELDS }),
  buildPage({ id: 'legal', createdAt: 1, ...PUBLISHED_FIELDS }),
  buildPage({ id: 'draft', createdAt: 4 }),
];
const site = buildSite({ menuPageIds: ['deleted', 'draft'], footerPageIds: ['legal'] });

test('the menu lists ordered pages first, then the others by age, without footer pages', () => {
  expect(listMenuPages(pages, site).map(({ id }) => id)).toEqual(['draft', 'older', 'newer']);
});

test('the page list starts with the home page and ends with the footer pages', () => {
  const sortedPages = sortBySitePosition(pages, { ...site, homePageId: 'newer' });

  expect(sortedPages.map(({ id }) => id)).toEqual(['newer', 'draft', 'older', 'legal']);
});

test('the first published menu page replaces an unpublished home page', () => {
  expect(findHomePage(pages, { ...site, homePageId: 'draft' })?.id).toBe('older');
});
