import { DocumentMirror } from "@rodbook/client/documents";
import { createContext, use, useEffect, useState, type ReactNode } from "react";

import { useServices, useSession } from "../../state/app-context";
import { useForegroundEffect } from "../../state/use-foreground-effect";

const MirrorContext = createContext<DocumentMirror | null>(null);

/** Sits above the sign-in, because a user's copies are removed after their screens have unmounted. */
export function MirrorProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const { mirrorStorage, fileStore } = useServices();
  const [mirror] = useState(() => new DocumentMirror(session, mirrorStorage, fileStore));

  useEffect(() => {
    void mirror.updateCopies();
    return session.changes.subscribe(() => void mirror.updateCopies());
  }, [mirror, session]);
  useForegroundEffect(() => mirror.markStale());

  return <MirrorContext value={mirror}>{children}</MirrorContext>;
}

export function useMirror(): DocumentMirror {
  const mirror = use(MirrorContext);
  if (!mirror) throw new Error("useMirror requires a MirrorProvider ancestor");
  return mirror;
}
