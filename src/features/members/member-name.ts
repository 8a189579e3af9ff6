import type { Membership } from '@/core/api';

/** The `name` of an invitation is only the local part of its address, which hides a mistyped domain. */
export function getMemberName({ userId, name, email }: Membership): string {
  return userId ? name : email;
}
