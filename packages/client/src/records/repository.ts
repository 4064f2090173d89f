import type { AccountStore } from "../account-store";

/** The base of the typed repositories. They hold no state, so construct one where it is needed. */
export abstract class Repository {
  constructor(protected readonly store: AccountStore) {}
}
