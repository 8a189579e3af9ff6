import { useMemo } from 'react';

import type { Option } from '@/components';
import {
  archiveProduct,
  createProduct,
  fetchAllPages,
  getProduct,
  listProducts,
  type NewProduct,
  type Product,
  type ProductChanges,
  updateProduct,
} from '@/core/api';
import { compareNames } from '@/core/format';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import {
  defineCollectionQuery,
  defineRecordQuery,
  type QueryResult,
  useCollection,
} from '@/core/queries';

import type { ProductValues } from './products.schema';

/** Includes archived products, because a task that planned one still restricts by it. */
export const productsQuery = defineCollectionQuery<Product>({
  name: 'products',
  entity: 'product',
  permission: 'use_vineyard',
  prefetch: [undefined],
  async fetchPage(_, __, options) {
    const lists = await Promise.all(
      [false, true].map((archived) =>
        fetchAllPages((page) => listProducts({ ...page, archived }, options)),
      ),
    );
    return { items: lists.flat(), nextCursor: null };
  },
});

export const productQuery = defineRecordQuery<Product>({
  name: 'product',
  entity: 'product',
  permission: 'use_vineyard',
  fetch: getProduct,
});

export const productMutations = defineRecordMutations<
  Product,
  ProductValues & Pick<NewProduct, 'id'>,
  ProductChanges
>({
  entity: 'product',
  create: createProduct,
  update: updateProduct,
  remove: archiveProduct,
  removedFields: { archived: true },
  buildRecord: (body, write) => ({ ...body, ...getRecordIdentity(write), archived: false }),
  getEditRoute: (productId) => ['ProductForm', { productId }],
});

/** Lists all products by name, the archived ones last. */
export function useProductList(): QueryResult<Product[]> {
  const { data, ...result } = useCollection(productsQuery, undefined);
  const products = useMemo(
    () =>
      data &&
      [...data].sort(
        (left, right) =>
          Number(left.archived) - Number(right.archived) || compareNames(left.name, right.name),
      ),
    [data],
  );
  return { ...result, data: products };
}

export function buildProductOptions(products: Product[] = []): Option<string>[] {
  return products.map(({ id, name, activeSubstance }) => ({
    value: id,
    label: name,
    description: activeSubstance ?? undefined,
  }));
}
