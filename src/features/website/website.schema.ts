import * as z from 'zod';

import { SiteTheme } from '@/core/api';
import { createOptionalTextSchema, createTextSchema, optionalEmailSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

import { isAllowedLink, normalizeLinkTarget } from './link-targets';
import { MAX_SLUG_LENGTH, normalizeSlug } from './slug';

const slugSchema = z
  .string()
  .overwrite(normalizeSlug)
  .min(1)
  .max(MAX_SLUG_LENGTH)
  .regex(/^[a-z0-9-]*$/, { error: () => translate('fieldErrors.invalid_slug') });

/** Accepts `RGB` and `RRGGBB` with an optional `#`, and yields the uppercase form with `#`. */
export const accentColorSchema = z
  .string()
  .trim()
  .regex(/^#?([0-9a-f]{3}){1,2}$/i, { error: () => translate('site.invalidColor') })
  .transform((text) => `#${text.replace('#', '').toUpperCase()}`);

export const pageSchema = z.object({
  title: createTextSchema(200),
  slug: slugSchema,
  description: createOptionalTextSchema(300),
  coverImageId: z.string().nullable(),
  bodyMd: z.string().max(100_000),
});

export type PageValues = z.input<typeof pageSchema>;
export type PageContent = z.output<typeof pageSchema>;

export const siteSchema = z.object({
  name: createTextSchema(200),
  slug: slugSchema,
  description: createOptionalTextSchema(300),
  language: z.string(),
  logoImageId: z.string().nullable(),
  theme: z.enum(SiteTheme),
  accentColor: accentColorSchema,
  homePageId: z.string().nullable(),
  menuPageIds: z.array(z.string()),
  footerPageIds: z.array(z.string()),
  email: optionalEmailSchema,
  phone: createOptionalTextSchema(40),
  address: createOptionalTextSchema(500),
});

export type SiteValues = z.input<typeof siteSchema>;
export type SiteContent = z.output<typeof siteSchema>;

export const linkSchema = z.object({
  label: z.string().trim(),
  target: createTextSchema(2000)
    .overwrite(normalizeLinkTarget)
    .refine(isAllowedLink, { error: () => translate('pageEditor.link.notAllowed') }),
  isButton: z.boolean(),
});

export const imageDescriptionSchema = z.object({ altText: z.string().trim().max(300) });
