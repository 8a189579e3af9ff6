export async function seedCustomers(): Promise<void> {}
