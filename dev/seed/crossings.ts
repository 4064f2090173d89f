import type { SeedContext } from "./seed-context";

export function seedCrossings(context: SeedContext): void {}
