import { StatTile } from '@/components';
import type { CustomerSummary } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ActionTile, type DashboardProps, HeroFigure } from '@/features/dashboard';

function useCustomerFigure(summary: CustomerSummary | null) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    summary && {
      label: t('customers.title'),
      value: formatter.formatNumber(summary.customerCount) + (summary.isCountCapped ? '+' : ''),
      caption: t(summary.customerCount > 0 ? 'customers.countCaption' : 'customers.noneYet'),
    }
  );
}

export function CustomersHero({ dashboard }: DashboardProps) {
  const figure = useCustomerFigure(dashboard.customers);
  return figure && <HeroFigure {...figure} />;
}

export function CustomersTile({ dashboard }: DashboardProps) {
  const navigation = useAppNavigation();
  const figure = useCustomerFigure(dashboard.customers);
  return (
    figure && (
      <StatTile
        {...figure}
        icon="people-outline"
        color="warning"
        onPress={() => navigation.navigate('Customers')}
      />
    )
  );
}

export function AddCustomerAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      color="warning"
      icon="people-outline"
      label={t('customers.newCustomer')}
      onPress={() => navigation.navigate('CustomerForm')}
    />
  );
}
