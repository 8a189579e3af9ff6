import { Avatar, Badge, IconBox } from '@/components';
import type { Membership, MembershipStatus } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { ColorName } from '@/theme';

const STATUS_COLORS: Record<MembershipStatus, ColorName> = {
  invited: 'warning',
  active: 'success',
  disabled: 'textMuted',
};

export function MemberStatusBadge({ status }: { status: MembershipStatus }) {
  const t = useTranslate();
  return (
    <Badge hasDot color={STATUS_COLORS[status]} label={t(`values.membership.status.${status}`)} />
  );
}

/** An invitation has no name yet, so it shows an envelope instead of initials. */
export function MemberAvatar({ member, size }: { member: Membership; size?: number }) {
  return member.userId ? (
    <Avatar name={member.name} size={size} />
  ) : (
    <IconBox name="mail-outline" color="warning" size={size} />
  );
}
