import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode pauses while offline. With no cache time, a screen that opens
    // never starts from data that has since changed.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
