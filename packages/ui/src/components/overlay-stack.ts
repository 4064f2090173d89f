import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from "react";

interface OverlayStack {
  /** The open overlays, from the bottom to the top. */
  overlayIds: readonly string[];
  setOverlayIds: Dispatch<SetStateAction<readonly string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Keeps the caller on the overlay stack while it is mounted. */
export function useOverlayStackEntry(): { isCovered: boolean } {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error("useOverlayStackEntry requires an OverlayHost ancestor");
  const { overlayIds, setOverlayIds } = stack;
  const overlayId = useId();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}
