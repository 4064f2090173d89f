import type { SeedContext } from "./seed-context";

export function seedTimeEntries(context: SeedContext): void {}
