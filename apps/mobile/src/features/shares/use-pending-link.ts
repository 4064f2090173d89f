import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useSession } from "../../state/app-context";
import { useLocalWrite } from "../../state/use-local-write";
import { setPendingToken } from "./pending-link";

/** Keeps `token` pending until the user leaves the screen, so it reopens after a kill or a sign-in. */
export function usePendingLink(token: string): void {
  const session = useSession();
  const navigation = useNavigation();
  const runWrite = useLocalWrite();
  const storeToken = useEffectEvent((value: string | null) =>
    runWrite(() => setPendingToken(session, value)),
  );

  useEffect(() => {
    storeToken(token);
    return navigation.addListener("beforeRemove", () => storeToken(null));
  }, [navigation, token]);
}
