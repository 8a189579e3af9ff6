import type { Page, SiteSettings } from '@/core/api';

/** Orders pages as the public menu does: `menuPageIds` first, then the others, oldest first. */
export function listMenuPages(
  pages: Page[],
  { menuPageIds, footerPageIds }: Pick<SiteSettings, 'menuPageIds' | 'footerPageIds'>,
): Page[] {
  const getRank = ({ id }: Page) =>
    menuPageIds.includes(id) ? menuPageIds.indexOf(id) : menuPageIds.length;
  return pages
    .filter(({ id }) => !footerPageIds.includes(id))
    .sort((left, right) => getRank(left) - getRank(right) || left.createdAt - right.createdAt);
}

/** Returns the page at the site's root: the chosen one if published, else the first in the menu. */
export function findHomePage(
  pages: Page[],
  site: Pick<SiteSettings, 'homePageId' | 'menuPageIds' | 'footerPageIds'>,
): Page | undefined {
  const publishedPages = pages.filter(({ status }) => status === 'published');
  return (
    publishedPages.find(({ id }) => id === site.homePageId) ??
    listMenuPages(publishedPages, site)[0]
  );
}

/** Orders pages as a visitor meets them: the home page, the menu, then the footer. */
export function sortBySitePosition(pages: Page[], site: SiteSettings): Page[] {
  const homePage = findHomePage(pages, site);
  return [...new Set([...(homePage ? [homePage] : []), ...listMenuPages(pages, site), ...pages])];
}
