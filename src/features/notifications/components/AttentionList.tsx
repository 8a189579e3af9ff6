import { useState } from 'react';

import { Button, Row, RowGroup, SectionTitle } from '@/components';
import type { AttentionItem, AttentionSeverity } from '@/core/api';
import { useAppNavigation, useEntityPresentation } from '@/core/features';
import type { DashboardProps } from '@/features/dashboard';
import type { ColorName } from '@/theme';

import { describeAttention, LIST_ROUTES } from '../describe-attention';
import { type TextContext, useTextContext } from '../hooks/use-text-context';

const COLLAPSED_ROW_COUNT = 5;

const SEVERITY_COLORS: Record<AttentionSeverity, ColorName> = {
  critical: 'error',
  warning: 'warning',
  info: 'transport',
};

/** Shows the items in the server's order, which is by urgency. */
export function AttentionList({ dashboard: { attention } }: DashboardProps) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraCount = attention.length - COLLAPSED_ROW_COUNT;
  const visibleItems = isExpanded ? attention : attention.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <RowGroup>
        {attention.length === 0 && (
          <Row
            icon="checkmark-done-outline"
            iconColor="success"
            title={t('attention.emptyTitle')}
            subtitle={t('attention.emptyMessage')}
          />
        )}
        {visibleItems.map((item, index) => (
          <AttentionRow key={index} item={item} context={context} />
        ))}
        {visibleItems
          .filter((item) => item.hasMoreOfKind)
          .map(({ subject: { kind } }) => (
            <Button
              key={kind}
              variant="text"
              label={t(`attention.seeAll.${kind}`)}
              onPress={() => navigation.navigate(...LIST_ROUTES[kind])}
            />
          ))}
        {extraCount > 0 && (
          <Button
            variant="plain"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded ? t('attention.showFewer') : t('attention.showMore', { count: extraCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}

function AttentionRow({ item, context }: { item: AttentionItem; context: TextContext }) {
  const navigation = useAppNavigation();
  const { getRoute } = useEntityPresentation(item.targetType);
  const { route = getRoute?.(item.targetId), ...row } = describeAttention(item, context);
  return (
    <Row
      {...row}
      iconColor={SEVERITY_COLORS[item.severity]}
      onPress={route && (() => navigation.navigate(...route))}
    />
  );
}
