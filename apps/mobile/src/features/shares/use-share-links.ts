import { ShareLinks, type ShareLink, type UnsentCounts } from "@rodbook/client/shares";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useSyncStatus } from "../sync/use-sync-status";

interface ShareLinksController {
  links: UseQueryResult<ShareLink[]>;
  creation: UseMutationResult<ShareLink, Error, void>;
  revokeLink(linkId: string): Promise<void>;
  unsentCounts: UnsentCounts;
  isOnline: boolean;
}

export function useShareLinks(projectId: string): ShareLinksController {
  const shareLinks = new ShareLinks(useAccount());
  const queryClient = useQueryClient();
  const { isOnline } = useSyncStatus();
  const queryKey = ["shareLinks", projectId];

  /** Shows a confirmed change at once, even if the signal is lost before the list reloads. */
  async function updateLinks(update: (links: ShareLink[]) => ShareLink[]): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) => update(links));
    void queryClient.invalidateQueries({ queryKey });
  }

  async function revokeLink(linkId: string): Promise<void> {
    await shareLinks.revokeLink(linkId);
    await updateLinks((links) => links.filter(({ id }) => id !== linkId));
  }

  return {
    links: useQuery({
      queryKey,
      queryFn: () => shareLinks.listLinks(projectId),
      enabled: isOnline,
    }),
    creation: useMutation({
      mutationFn: () => shareLinks.createLink(projectId),
      onSuccess: (link) =>
        updateLinks((links) => [link, ...links.filter(({ id }) => id !== link.id)]),
    }),
    revokeLink,
    unsentCounts: useLocalQuery({
      queryKey: ["unsentCounts", projectId],
      topics: ["outbox"],
      readData: () => shareLinks.countUnsent(projectId),
    }),
    isOnline,
  };
}
