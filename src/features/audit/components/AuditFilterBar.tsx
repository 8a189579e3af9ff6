import { Avatar, ChipBar, FilterChip, IconBox } from '@/components';
import { EntityKind } from '@/core/api';
import { useEntityPresentation } from '@/core/features';
import { compareNames } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { membershipsQuery } from '@/features/members';
import { PeriodChip } from '@/features/reports';

import type { AuditFilter } from '../audit-filter';
import { getEntityLabel } from '../presentation/labels';

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const t = useTranslate();
  const { data: members = [] } = useCollection(membershipsQuery, undefined);
  const entityOptions = Object.values(EntityKind)
    .map((entity) => ({
      value: entity,
      label: getEntityLabel(entity),
      leading: <EntityIcon entity={entity} />,
    }))
    .sort((left, right) => compareNames(left.label, right.label));
  const userOptions = members.flatMap(({ userId, name, email }) =>
    userId
      ? [{ value: userId, label: name, description: email, leading: <Avatar name={name} /> }]
      : [],
  );

  return (
    <ChipBar>
      <PeriodChip
        period={filter.period}
        presets={['today', 'last7Days', 'last30Days', 'lastMonth']}
        onChange={(period) => onChange({ ...filter, period })}
        onClear={() => onChange({ ...filter, period: null })}
      />
      <FilterChip
        label={t('audit.entity')}
        anyLabel={t('audit.anyEntity')}
        options={entityOptions}
        value={filter.entity}
        onChange={(entity) => onChange({ ...filter, entity })}
      />
      <FilterChip
        label={t('audit.user')}
        anyLabel={t('audit.anyUser')}
        options={userOptions}
        value={filter.userId}
        onChange={(userId) => onChange({ ...filter, userId })}
      />
    </ChipBar>
  );
}

function EntityIcon({ entity }: { entity: EntityKind }) {
  const { icon, color } = useEntityPresentation(entity);
  return <IconBox name={icon} color={color} />;
}
