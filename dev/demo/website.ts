export async function seedWebsite(): Promise<void> {}
