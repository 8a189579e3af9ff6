export async function seedIot(): Promise<void> {}
