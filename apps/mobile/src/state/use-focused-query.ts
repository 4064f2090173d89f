import { useIsFocused } from "expo-router";

import { useLocalQuery } from "./use-local-query";

/**
 * Like `useLocalQuery`, but ignores changes while another screen covers this one and reads again on
 * return. A covered screen then adds no work to a write.
 */
export function useFocusedQuery<Data>({
  queryKey,
  topics,
  readData,
}: Parameters<typeof useLocalQuery<Data>>[0]): Data {
  const isFocused = useIsFocused();
  return useLocalQuery({
    queryKey: [...queryKey, { isFocused }],
    topics: isFocused ? topics : [],
    readData,
  });
}
