import { SignOffRepository, type BoreContent } from "@rodbook/client/sign-offs";
import { listSignOffStates, type SignOffState } from "@rodbook/reports";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

const CONTENT_TOPICS = ["boreLog", "rod", "crossing", "utility"];

/** Returns null if the bore is deleted or absent. */
export function useBoreContent(boreLogId: string): BoreContent | null {
  const repository = useRepository(SignOffRepository);
  return useLocalQuery({
    queryKey: ["boreContent", boreLogId],
    topics: CONTENT_TOPICS,
    readData: () => repository.getBoreContent(boreLogId),
  });
}

/** Returns the state of each role, or no states if the bore is deleted or absent. */
export function useSignOffStates(boreLogId: string): SignOffState[] {
  const repository = useRepository(SignOffRepository);
  return useLocalQuery({
    queryKey: ["signOffStates", boreLogId],
    topics: [...CONTENT_TOPICS, "signOff"],
    readData: () => {
      const content = repository.getBoreContent(boreLogId);
      return content ? listSignOffStates(content, repository.listSignOffs(boreLogId)) : [];
    },
  });
}
