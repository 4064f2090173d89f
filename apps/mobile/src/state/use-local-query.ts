import { useQuery, type QueryKey } from "@tanstack/react-query";
import { useId } from "react";

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The entities or tables that `readData` depends on. */
  topics: readonly string[];
  /** Reads SQLite synchronously. It must return null, not undefined, for no data. */
  readData: () => Data;
}

/** Returns local data from the first render on, and reads it again when one of `topics` changes. */
export function useLocalQuery<Data>({ queryKey, topics, readData }: LocalQueryOptions<Data>): Data {
  // A shared query refetches asynchronously, so a screen opened right after a write would start
  // from the earlier data. Each caller therefore has its own.
  const callerId = useId();
  const { data } = useQuery({
    queryKey: [...queryKey, callerId],
    queryFn: readData,
    initialData: readData,
    meta: { topics },
    staleTime: Infinity,
    throwOnError: true,
  });
  return data as Data;
}
