export async function seedTransport(): Promise<void> {}
