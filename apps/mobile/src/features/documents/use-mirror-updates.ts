import { useEffect } from "react";

import { useAccount } from "../../state/account-context";
import { useMirror } from "./mirror-context";
import { FILE_TOPICS } from "./use-documents";

/** Batches the changes of an import or a pull into few updates. */
const UPDATE_DELAY_MS = 300;

/** Updates the mirror when the user's folders or files change. */
export function useMirrorUpdates(): void {
  const mirror = useMirror();
  const { changes } = useAccount().store.database;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = changes.subscribe((changedTopics) => {
      if (timer !== undefined || !FILE_TOPICS.some((topic) => changedTopics.has(topic))) return;
      timer = setTimeout(() => {
        timer = undefined;
        void mirror.updateCopies();
      }, UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [changes, mirror]);
}
