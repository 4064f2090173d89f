import type { Account, AccountStore } from "@rodbook/client";
import { QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type ReactNode } from "react";

import { createQueryClient } from "./query-client";
import { useForegroundEffect } from "./use-foreground-effect";

const AccountContext = createContext<Account | null>(null);

/** Refetches each query whose `meta.topics` includes one of `changedTopics`. */
function invalidateTopics(queryClient: QueryClient, changedTopics: ReadonlySet<string>): void {
  void queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      Array.isArray(meta?.topics) && meta.topics.some((topic) => changedTopics.has(topic)),
  });
}

/** Key this provider by user id: it owns the query cache, which must not outlive its user. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { changes } = account.store.database;

  useEffect(() => {
    // A change between the first render and this effect had no subscriber.
    void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.topics !== undefined });
    return changes.subscribe((changedTopics) => invalidateTopics(queryClient, changedTopics));
  }, [changes, queryClient]);

  useForegroundEffect(() => void account.sync.requestSync());

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires an AccountProvider ancestor");
  return account;
}

/** Returns a `RepositoryClass` over the signed-in user's store. */
export function useRepository<Repository>(
  RepositoryClass: new (store: AccountStore) => Repository,
): Repository {
  const { store } = useAccount();
  const [repository] = useState(() => new RepositoryClass(store));
  return repository;
}
