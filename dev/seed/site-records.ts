import type { SeedContext } from "./seed-context";

export async function seedSiteRecords(context: SeedContext): Promise<void> {}
