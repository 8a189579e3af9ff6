import type { Customer } from '@/core/api';

export function formatAddressLine(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}

/** Returns one line that distinguishes customers with similar names. */
export function summarizeCustomer({ address, email, phone, taxId }: Customer): string | undefined {
  return address ? formatAddressLine(address) : (email ?? phone ?? taxId ?? undefined);
}

/**
 * Returns the URL of the first number in `phone`, or `null` when it has none. The trunk prefix in
 * "+44 (0)20" is not dialed, nor is an extension or a second number.
 */
export function buildPhoneUrl(phone: string): string | null {
  const number = /\+?[\s(]*\d[\d\s().\u2010-\u2015-]*/.exec(
    // A slash after at most five digits separates the area code, as in "0471/123456".
    phone.replace(/^(\D*(?:\d[\s()]*){1,5})\//, '$1'),
  )?.[0];
  if (!number) {
    return null;
  }
  const dialedNumber = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
