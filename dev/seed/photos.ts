import type { SeedContext } from "./seed-context";

export async function seedPhotos(context: SeedContext): Promise<void> {}
