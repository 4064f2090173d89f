import { BoreLogRepository } from "@rodbook/client/bores";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useRepository } from "../../state/account-context";
import { useLocalWrite } from "../../state/use-local-write";

/** Returns a function that creates a bore and opens its editor. A double tap creates one bore. */
export function useStartBore(projectId: string): () => void {
  const boreLogRepository = useRepository(BoreLogRepository);
  const runWrite = useLocalWrite();
  const isOpeningRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isOpeningRef.current = false;
    }, []),
  );

  return function startBore() {
    if (isOpeningRef.current) return;
    isOpeningRef.current = runWrite(() => {
      const boreLog = boreLogRepository.createBoreLog(projectId);
      router.push(`/bores/${boreLog.id}`);
    });
  };
}
