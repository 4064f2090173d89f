import type { SeedContext } from "./seed-context";

export async function seedDocuments(context: SeedContext): Promise<void> {}
