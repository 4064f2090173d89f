import type { SeedContext } from "./seed-context";

export function seedWaypoints(context: SeedContext): void {}
