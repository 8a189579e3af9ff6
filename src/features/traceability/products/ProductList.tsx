import {
  Button,
  ChipBar,
  EmptyState,
  ExportAction,
  RecordList,
  Row,
  SyncBadge,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { APPEARANCE } from '../appearance';
import { describeIntervals } from './product-format';
import { useProductList } from './products.api';
import type { RegisterViewProps } from '../sprays/register-views';

export function ProductList({ search, onClearSearch }: RegisterViewProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const result = useProductList();
  const canEdit = navigation.canNavigate('ProductForm');

  return (
    <RecordList
      result={result}
      items={result.data?.filter((product) =>
        matchesSearch(search, [product.name, product.activeSubstance, product.authorisationNumber]),
      )}
      getSection={({ archived }) => ({
        title: t(archived ? 'fields.product.archived' : 'products.inUse'),
      })}
      header={
        Boolean(result.data?.length) && (
          <ChipBar>
            <ExportAction variant="chip" list="products" filter={{ search }} />
          </ChipBar>
        )
      }
      activeFilter={search !== '' && { search, onClear: onClearSearch }}
      renderItem={(product) => (
        <Row
          icon={APPEARANCE.product.icon}
          iconColor={product.archived ? 'textSubtle' : APPEARANCE.product.color}
          title={product.name}
          subtitle={[product.activeSubstance, describeIntervals(product, t)]
            .filter(Boolean)
            .join('\n')}
          badge={<SyncBadge recordId={product.id} />}
          onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        />
      )}
      emptyState={
        <EmptyState
          {...APPEARANCE.product}
          title={t(canEdit ? 'products.emptyTitle' : 'products.none')}
          message={t(canEdit ? 'products.emptyMessage' : 'products.askManager')}
        >
          {canEdit && (
            <Button
              icon="add"
              label={t('products.new')}
              onPress={() => navigation.navigate('ProductForm')}
            />
          )}
        </EmptyState>
      }
    />
  );
}
