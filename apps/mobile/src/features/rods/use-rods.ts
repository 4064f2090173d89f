import { RodRepository } from "@rodbook/client/bores";
import type { NumberedRod } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

export function useRods(boreLogId: string): NumberedRod[] {
  const rodRepository = useRepository(RodRepository);
  return useLocalQuery({
    queryKey: ["rods", boreLogId],
    topics: ["rod"],
    readData: () => rodRepository.listRods(boreLogId),
  });
}
