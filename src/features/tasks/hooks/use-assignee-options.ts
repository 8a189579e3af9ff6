import type { Option } from '@/components';
import { useMemberOptions } from '@/features/members';

/** Returns the members whose role can open tasks, and always the one with `assigneeId`. */
export function useAssigneeOptions(assigneeId: string | null | undefined): Option<string>[] {
  return useMemberOptions(['admin', 'manager', 'field'], assigneeId);
}
