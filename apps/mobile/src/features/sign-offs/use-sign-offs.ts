import { SignOffRepository, type BoreContent } from "@rodbook/client/sign-offs";
import { listSignOffStates, type SignOffState } from "@rodbook/reports";
import { useId } from "react";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

const CONTENT_TOPICS = ["boreLog", "rod", "crossing", "utility"];

/** Returns null if the bore is deleted or absent. */
export function useBoreContent(boreLogId: string): BoreContent | null {
  const repository = useRepository(SignOffRepository);
  // A shared query refetches asynchronously: a form opened right after a write would start from the
  // earlier content, and then report that the log had changed.
  const callerId = useId();
  return useLocalQuery({
    queryKey: ["boreContent", boreLogId, callerId],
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
