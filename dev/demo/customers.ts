import { createCustomer, deleteCustomer, type NewCustomer, updateCustomer } from '@/core/api';

import type { DemoEstate } from './estate';

const CUSTOMERS: NewCustomer[] = [
  {
    name: 'Adega Central',
    taxId: 'PT 509 114 270',
    email: 'compras@adegacentral.example',
    phone: '+351 254 000 118',
    address: 'Rua do Cais 12, Régua',
  },
  {
    name: 'Armazéns São Gonçalo',
    taxId: 'PT 507 663 912',
    email: 'geral@saogoncalo.example',
    phone: '+351 255 000 340',
    address: 'Zona Industrial, Lote 7, Amarante',
  },
  {
    name: 'Bodegas Ribera Alta',
    taxId: 'ES B49 218 733',
    email: 'pedidos@riberaalta.example',
    phone: '+34 980 000 215',
    address: 'Calle del Duero 48, Zamora',
  },
  {
    name: 'Garrafeira da Estação',
    taxId: 'PT 514 207 856',
    phone: '+351 254 000 562',
    address: 'Av. da Estação 40, Pinhão',
  },
  {
    name: 'Hotel Vista Douro',
    taxId: 'PT 510 938 441',
    email: 'economato@vistadouro.example',
    phone: '+351 254 000 907',
    address: 'Estrada Nacional 222, Lamego',
  },
  {
    name: 'Mercado Norte',
    taxId: 'PT 503 771 628',
    email: 'loja@mercadonorte.example',
    phone: '+351 259 000 473',
    address: 'Largo do Mercado 3, Alijó',
  },
  { name: 'Mercearia do Largo', phone: '+351 259 000 651', address: 'Largo da Igreja 9, Sabrosa' },
  {
    name: 'Porto Wine Shop',
    taxId: 'PT 515 480 039',
    email: 'orders@portowineshop.example',
    phone: '+351 220 000 784',
    address: 'Rua das Flores 86, Porto',
  },
];

export async function seedCustomers({ members: { admin, manager } }: DemoEstate): Promise<void> {
  await Promise.all(CUSTOMERS.map((customer) => createCustomer(customer, admin.api)));

  const editedCustomer = await createCustomer(
    { name: 'Taberna do Rio', phone: '+351 254 000 226', address: 'Rua da Praia 2, Pinhão' },
    admin.api,
  );
  await updateCustomer(
    editedCustomer.id,
    { email: 'reservas@tabernadorio.example', address: 'Cais da Foz 5, Tua' },
    manager.api,
  );

  const deletedCustomer = await createCustomer(
    { name: 'Café Miradouro', address: 'Rua Direita 31, Vila Real' },
    admin.api,
  );
  await deleteCustomer(deletedCustomer.id, manager.api);
}
