import {
  createProduct,
  listProducts,
  type NewProduct,
  type NewSprayedProduct,
  type RequestOptions,
} from '@/core/api';

/** The authorisation numbers and intervals are invented. */
const PRODUCTS = {
  sulphur: {
    name: 'Wettable sulphur',
    activeSubstance: 'Sulphur 80%',
    authorisationNumber: 'AV 0912',
    usualDose: 4,
    doseUnit: 'kg_per_ha',
    reEntryHours: 24,
    preHarvestDays: 5,
  },
  bordeaux: {
    name: 'Bordeaux mixture',
    activeSubstance: 'Copper sulphate',
    authorisationNumber: 'AV 0457',
    usualDose: 5,
    doseUnit: 'kg_per_ha',
    copperPercent: 20,
    reEntryHours: 24,
    preHarvestDays: 21,
  },
  hydroxide: {
    name: 'Copper Flow',
    activeSubstance: 'Copper hydroxide',
    authorisationNumber: 'AV 1380',
    usualDose: 2,
    doseUnit: 'l_per_ha',
    copperPercent: 36,
    reEntryHours: 48,
    preHarvestDays: 21,
  },
  bicarbonate: {
    name: 'Potassium bicarbonate',
    activeSubstance: 'Potassium hydrogen carbonate 85%',
    authorisationNumber: 'AV 1644',
    usualDose: 5,
    doseUnit: 'kg_per_ha',
    reEntryHours: 6,
    preHarvestDays: 1,
  },
  bacillus: {
    name: 'Bt granules',
    activeSubstance: 'Bacillus thuringiensis',
    authorisationNumber: 'AV 0731',
    usualDose: 0.75,
    doseUnit: 'kg_per_ha',
    reEntryHours: 6,
    preHarvestDays: 3,
  },
} satisfies Record<string, NewProduct>;

export type DemoProduct = keyof typeof PRODUCTS;

export async function seedProducts(api: RequestOptions): Promise<void> {
  await Promise.all(Object.values(PRODUCTS).map((product) => createProduct(product, api)));
}

export function findByName<Item extends { name: string }>(items: Item[], name: string): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) {
    throw new Error(`the demo company has no record named ${name}`);
  }
  return item;
}

/** Returns the function that builds a tank mix of seeded products at their usual doses. */
export async function createMixBuilder(api: RequestOptions) {
  const products = (await listProducts({}, api)).items;
  return (keys: DemoProduct[]): NewSprayedProduct[] =>
    keys.map((key) => ({
      productId: findByName(products, PRODUCTS[key].name).id,
      dose: PRODUCTS[key].usualDose,
    }));
}
