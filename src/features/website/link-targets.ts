/** The rules by which the public site completes and restricts the targets of Markdown links. */

import { buildPhoneUrl } from '@/features/customers';

const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):/i;
const ALLOWED_SCHEMES = ['http', 'https', 'mailto', 'tel'];
/** Requires a `+` or a space, because digits and hyphens alone are a valid slug. */
const PHONE_NUMBER_PATTERN = /^(?=.*[+ ])\+?[\d ()-]{7,}$/;

function getScheme(target: string): string | undefined {
  return SCHEME_PATTERN.exec(target)?.[1]?.toLowerCase();
}

export function isAllowedLink(target: string): boolean {
  const scheme = getScheme(target);
  return scheme === undefined || ALLOWED_SCHEMES.includes(scheme);
}

/** Turns a typed phone number into a `tel:` target. */
export function normalizeLinkTarget(text: string): string {
  return (PHONE_NUMBER_PATTERN.test(text) && buildPhoneUrl(text)) || text;
}

/** Returns the absolute URL of `target`, or `null` when it must not be opened. */
export function resolveLink(target: string, siteUrl: string | undefined): string | null {
  if (getScheme(target) !== undefined) {
    return isAllowedLink(target) ? target : null;
  }
  const path = target.replace(/^[./]+/, '');
  const [firstSegment = ''] = path.split(/[/?#]/);
  if (firstSegment.includes('@')) {
    return `mailto:${path}`;
  }
  if (firstSegment.includes('.')) {
    return `https://${path}`;
  }
  return siteUrl && !target.startsWith('#') ? `${siteUrl}/${path}` : null;
}

/** Returns the id in the Markdown source of a site image, or `undefined` for any other source. */
export function parseImageId(source: string): string | undefined {
  return /^\/site-images\/([0-9a-f-]{36})\/file$/i.exec(source)?.[1];
}

/** Returns `url` without its scheme, for display. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
