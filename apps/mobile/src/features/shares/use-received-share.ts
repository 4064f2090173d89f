import { ReceivedShares } from "@rodbook/client/shares";
import type { SharePreview } from "@rodbook/domain";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

interface ReceivedShareController {
  preview: UseQueryResult<SharePreview>;
  /** Resolves to the copy's id. Without `isAdditional`, it repeats any earlier attempt. */
  cloning: UseMutationResult<string, Error, { isAdditional: boolean }>;
  /** The copy that this device already added from the link. */
  copyId: string | null;
}

export function useReceivedShare(token: string): ReceivedShareController {
  const receivedShares = new ReceivedShares(useAccount());
  return {
    preview: useQuery({
      queryKey: ["sharePreview", token],
      queryFn: () => receivedShares.fetchPreview(token),
    }),
    cloning: useMutation({
      mutationFn: ({ isAdditional }) => {
        if (isAdditional) receivedShares.resetCopyId(token);
        return receivedShares.addCopy(token);
      },
    }),
    copyId: useLocalQuery({
      queryKey: ["shareCopy", token],
      topics: ["project", "preferences"],
      readData: () => receivedShares.findCopyId(token),
    }),
  };
}
