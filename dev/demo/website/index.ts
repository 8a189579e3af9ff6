import {
  createPage,
  type NewPage,
  publishPage,
  updatePage,
  updateSite,
  uploadSiteImage,
} from '@/core/api';

import { buildPages, REGIONS } from './pages';
import { drawLogo, drawVineyard } from './pictures';
import type { DemoEstate } from '../estate';

const ACCENT_COLOR = '#7A2238';

/** Creates five published pages, one of them with unpublished changes, and two drafts. */
export async function seedWebsite({ site, members }: DemoEstate): Promise<void> {
  const { api } = members.web;
  const region = site.country === 'PT' ? REGIONS.douro : REGIONS.mendoza;
  const uploadPng = (name: string, content: Buffer<ArrayBuffer>) =>
    uploadSiteImage({ file: new File([content], name, { type: 'image/png' }) }, api);
  const createPublishedPage = async (page: NewPage) =>
    publishPage((await createPage(page, api)).id, api);

  const [logo, evening, autumn, spring] = await Promise.all([
    uploadPng('logo.png', drawLogo(ACCENT_COLOR)),
    uploadPng('evening.png', drawVineyard('evening')),
    uploadPng('autumn.png', drawVineyard('autumn')),
    uploadPng('spring.png', drawVineyard('spring')),
  ]);
  const pages = buildPages(region, { evening, autumn, spring });

  const home = await createPublishedPage({
    title: 'Welcome',
    slug: pages.home.slug,
    bodyMd: 'Our new website is on its way.',
  });
  await updatePage(home.id, pages.home, api);
  await publishPage(home.id, members.admin.api);
  await createPublishedPage(pages.wines);
  await createPublishedPage(pages.about);
  const visit = await createPublishedPage(pages.visit);
  await updatePage(visit.id, { bodyMd: visit.bodyMd.replace('Saturday', 'Sunday') }, api);
  const privacy = await createPublishedPage(pages.privacy);
  await createPage(pages.harvest, api);
  await createPage(pages.club, api);

  await updateSite(
    {
      description: `Estate-grown wines ${region.location}.`,
      accentColor: ACCENT_COLOR,
      logoImageId: logo.id,
      homePageId: home.id,
      footerPageIds: [privacy.id],
      email: 'hello@winery.example',
      phone: region.phone,
      address: region.address,
    },
    api,
  );
}
