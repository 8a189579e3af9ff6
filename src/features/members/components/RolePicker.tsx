import { type Option, Row, RowGroup } from '@/components';
import { Role } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

const ROLE_APPEARANCE: Record<Role, { icon: IconName; color: ColorName }> = {
  admin: { icon: 'shield-checkmark-outline', color: 'warning' },
  manager: { icon: 'briefcase-outline', color: 'sensor' },
  field: { icon: 'leaf-outline', color: 'primary' },
  driver: { icon: 'mdi:truck-outline', color: 'transport' },
  web: { icon: 'globe-outline', color: 'ripening' },
};

export function useRoleOptions(): Option<Role>[] {
  const t = useTranslate();
  return Object.values(Role).map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    ...ROLE_APPEARANCE[role],
  }));
}

interface RolePickerProps {
  value: Role;
  onChange(role: Role): void;
  isDisabled?: boolean;
}

/** Lists every role with what it can do. */
export function RolePicker({ value, onChange, isDisabled }: RolePickerProps) {
  const t = useTranslate();
  return (
    <RowGroup>
      {useRoleOptions().map(({ value: role, label, icon, color }) => (
        <Row
          key={role}
          title={label}
          subtitle={t(`members.roleDescriptions.${role}`)}
          icon={icon}
          iconColor={color}
          isSelected={role === value}
          isDisabled={isDisabled}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
