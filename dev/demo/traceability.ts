export async function seedTraceability(): Promise<void> {}
