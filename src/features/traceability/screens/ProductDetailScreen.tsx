import {
  ActionMenu,
  ActionMenuItem,
  CacheAge,
  DetailRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SyncBadge,
} from '@/components';
import type { Product } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { MISSING_VALUE } from '@/features/reports';
import { usePermission } from '@/store';

import { RECALL_ICON } from '../appearance';
import { RecordScreen } from '../components/RecordScreen';
import { formatDose } from '../products/product-format';
import { productMutations, productQuery } from '../products/products.api';

export function ProductDetailScreen() {
  const t = useTranslate();
  const result = useRecord(productQuery, useRouteParams<'ProductDetail'>().productId);
  const canEdit = usePermission('manage_vineyard');
  return (
    <RecordScreen title={t('entities.product')} result={result}>
      {(product) => (
        <Screen
          title={product.name}
          subtitle={t('entities.product')}
          actions={canEdit && <ProductMenu product={product} />}
        >
          <ScrollContent onRefresh={result.refetch}>
            <CacheAge result={result} />
            <ProductSections product={product} />
          </ScrollContent>
        </Screen>
      )}
    </RecordScreen>
  );
}

function ProductSections({ product }: { product: Product }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const productId = product.id;
  return (
    <>
      {product.archived && (
        <Notice
          color="textMuted"
          icon="archive-outline"
          title={t('fields.product.archived')}
          message={t('products.archiveDescription')}
        />
      )}
      <RowGroup>
        <Row
          icon="hand-left-outline"
          iconColor="error"
          title={t('products.hourCount', { count: product.reEntryHours })}
          subtitle={t('fields.product.reEntryHours')}
        />
        <Row
          icon="hourglass-outline"
          iconColor="warning"
          title={t('products.dayCount', { count: product.preHarvestDays })}
          subtitle={t('fields.product.preHarvestDays')}
        />
      </RowGroup>
      <RowGroup>
        <DetailRow
          label={t('fields.product.authorisationNumber')}
          value={product.authorisationNumber ?? MISSING_VALUE}
          trailing={<SyncBadge recordId={productId} />}
        />
        <DetailRow
          label={t('fields.product.activeSubstance')}
          value={product.activeSubstance ?? MISSING_VALUE}
        />
        {product.usualDose !== null && (
          <DetailRow
            label={t('fields.product.usualDose')}
            value={formatDose(product.usualDose, product.doseUnit, t, formatter)}
          />
        )}
        {product.copperPercent > 0 && (
          <DetailRow
            label={t('fields.product.copperPercent')}
            value={`${formatter.formatNumber(product.copperPercent, 2)}%`}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon={RECALL_ICON}
          iconColor="ripening"
          title={t('recall.title')}
          subtitle={t('recall.forProduct')}
          onPress={() => navigation.navigate('Recall', { productId })}
        />
      </RowGroup>
    </>
  );
}

function ProductMenu({ product }: { product: Product }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const remove = useWrite(productMutations.remove);
  const update = useWrite(productMutations.update);
  const record = { recordId: product.id, label: product.name };
  const restoreProduct = () => update.enqueue({ ...record, input: { archived: false } });

  return (
    <ActionMenu title={product.name} record={{ entity: 'product', recordId: product.id }}>
      {product.archived && (
        <ActionMenuItem
          icon="arrow-undo-outline"
          label={t('products.restore')}
          onPress={restoreProduct}
        />
      )}
      {!product.archived && (
        <ActionMenuItem
          icon="create-outline"
          label={t('actions.edit')}
          onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
        />
      )}
      {!product.archived && (
        <ActionMenuItem
          icon="archive-outline"
          label={t('products.archive')}
          description={t('products.archiveDescription')}
          isDestructive
          onPress={() =>
            remove.enqueue({
              ...record,
              input: null,
              message: t('products.archived'),
              onUndo: restoreProduct,
            })
          }
        />
      )}
    </ActionMenu>
  );
}
