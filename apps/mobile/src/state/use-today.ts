import { toCalendarDate } from "@rodbook/domain";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useAccount } from "./account-context";

/** Polling also notices a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local date as `YYYY-MM-DD`, and renders again when it changes. */
export function useToday(): string {
  const { clock } = useAccount().store;
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(clock.getTimeMs()));
}
