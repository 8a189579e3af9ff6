import { useWatch } from 'react-hook-form';

import {
  ChipField,
  FieldPair,
  FormLoader,
  FormScreen,
  Notice,
  NumberField,
  SectionTitle,
  TextField,
} from '@/components';
import { DoseUnit, type Product } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { productMutations, productQuery } from '../products/products.api';
import { productSchema, type ProductValues } from '../products/products.schema';

export function ProductFormScreen() {
  const t = useTranslate();
  const { productId, newProductId } = useRouteParams<'ProductForm'>();
  const result = useRecord(productQuery, productId);
  return productId ? (
    <FormLoader title={t('products.edit')} result={result}>
      {(product) => <ProductForm product={product} />}
    </FormLoader>
  ) : (
    <ProductForm newProductId={newProductId} />
  );
}

function ProductForm({ product, newProductId }: { product?: Product; newProductId?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const create = useWrite(productMutations.create);
  const update = useWrite(productMutations.update);
  const form = useAppForm({
    schema: productSchema,
    defaultValues: {
      name: product?.name ?? '',
      authorisationNumber: product?.authorisationNumber ?? '',
      activeSubstance: product?.activeSubstance ?? '',
      usualDose: formatter.formatNumberInput(product?.usualDose),
      doseUnit: product?.doseUnit ?? 'kg_per_ha',
      copperPercent: formatter.formatNumberInput(product?.copperPercent),
      reEntryHours: formatter.formatNumberInput(product?.reEntryHours),
      preHarvestDays: formatter.formatNumberInput(product?.preHarvestDays),
    },
    onSubmit(values, changes) {
      const feedback = { label: values.name, message: t('products.saved') };
      return product
        ? update.submit({ ...feedback, recordId: product.id, input: changes })
        : create.submit({ ...feedback, recordId: newProductId ?? generateId(), input: values });
    },
  });
  const { control } = form;
  const doseUnit = useWatch({ control, name: 'doseUnit' });
  const bindField = (name: keyof ProductValues) => ({
    control,
    name,
    label: t(`fields.product.${name}`),
  });

  return (
    <FormScreen form={form} title={t(product ? 'products.edit' : 'products.new')}>
      {product && (
        <Notice
          color="textMuted"
          icon="information-circle-outline"
          message={t('products.recordsKeepValues')}
        />
      )}
      <TextField {...bindField('name')} />
      <TextField
        {...bindField('authorisationNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField {...bindField('activeSubstance')} />
      <SectionTitle title={t('products.intervals')} />
      <FieldPair>
        <NumberField
          {...bindField('reEntryHours')}
          suffix={t('units.product.reEntryHours')}
          keyboardType="number-pad"
        />
        <NumberField
          {...bindField('preHarvestDays')}
          suffix={t('units.product.preHarvestDays')}
          keyboardType="number-pad"
        />
      </FieldPair>
      <ChipField
        {...bindField('doseUnit')}
        options={Object.values(DoseUnit).map((value) => ({
          value,
          label: t(`values.product.doseUnit.${value}`),
        }))}
      />
      <NumberField {...bindField('usualDose')} suffix={t(`values.product.doseUnit.${doseUnit}`)} />
      <NumberField {...bindField('copperPercent')} suffix="%" hint={t('products.copperHint')} />
    </FormScreen>
  );
}
