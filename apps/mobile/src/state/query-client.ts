import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode pauses while offline. Results are dropped with their screen.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
