import { FilterChip } from '@/components';
import { useTranslate } from '@/core/i18n';

import { buildProductOptions, useProductList } from './products.api';

export function ProductChip(props: {
  value: string | null;
  onChange(productId: string | null): void;
}) {
  const t = useTranslate();
  return (
    <FilterChip
      {...props}
      label={t('entities.product')}
      anyLabel={t('products.any')}
      options={buildProductOptions(useProductList().data)}
    />
  );
}
