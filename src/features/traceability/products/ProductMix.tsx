import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  FieldMessage,
  IconButton,
  Inline,
  OptionSheet,
  SectionTitle,
  Stack,
} from '@/components';
import type { Product, SprayedProduct } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { describeIntervals } from './product-format';
import { buildProductOptions, useProductList } from './products.api';
import { useCreateProduct } from './use-create-product';

const MAX_PRODUCT_COUNT = 20;

interface ProductMixProps {
  title: string;
  /** The entries of the form's field array. */
  entries: { id: string; productId: string }[];
  /** The values that a saved record copied, which take precedence over the products' current ones. */
  recordedProducts?: SprayedProduct[];
  error?: string;
  hint?: string;
  renderDoseField(
    index: number,
    props: { label: string; suffix?: string; hint?: string },
  ): ReactNode;
  onAdd(entry: { productId: string; dose: string }): void;
  onRemove(index: number): void;
}

/** The products of a tank mix, each with its dose. */
export function ProductMix({
  title,
  entries,
  recordedProducts,
  error,
  hint,
  renderDoseField,
  onAdd,
  onRemove,
}: ProductMixProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const products = useProductList().data ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const findProduct = (productId: string) => products.find(({ id }) => id === productId);
  const availableProducts = products.filter(
    ({ id, archived }) => !archived && !entries.some(({ productId }) => productId === id),
  );

  const addProduct = (product: Product) =>
    onAdd({ productId: product.id, dose: formatter.formatNumberInput(product.usualDose) });
  const selectProduct = (productId: string) => {
    const product = findProduct(productId);
    return product && addProduct(product);
  };
  const createProduct = useCreateProduct(addProduct);
  const openProductForm = () => {
    setIsChoosing(false);
    createProduct();
  };

  return (
    <>
      <SectionTitle title={title} />
      {entries.map(({ id, productId }, index) => {
        const product =
          recordedProducts?.find((recorded) => recorded.productId === productId) ??
          findProduct(productId);
        const label = product?.name ?? t('entities.product');
        return (
          <Inline key={id} gap="xs" align="flex-start">
            <Stack fills>
              {renderDoseField(index, {
                label,
                suffix: product && t(`values.product.doseUnit.${product.doseUnit}`),
                hint: product && describeIntervals(product, t),
              })}
            </Stack>
            <IconButton
              variant="plain"
              icon="close-circle-outline"
              label={t('products.remove', { name: label })}
              onPress={() => onRemove(index)}
              style={styles.remove}
            />
          </Inline>
        );
      })}
      <Stack gap="xs">
        {entries.length < MAX_PRODUCT_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('products.add')}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <FieldMessage error={error} hint={hint} />
      </Stack>
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('products.add')}
        options={buildProductOptions(availableProducts)}
        selectedValues={[]}
        onSelect={selectProduct}
        footer={
          navigation.canNavigate('ProductForm') ? (
            <Button variant="text" icon="add" label={t('products.new')} onPress={openProductForm} />
          ) : (
            <FieldMessage hint={t('products.askManager')} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ remove: { marginTop: 6 } });
