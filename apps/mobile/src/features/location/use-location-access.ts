import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { LocationAccess } from "../../platform/location/location-services";
import { useServices } from "../../state/app-context";
import { useForegroundEffect } from "../../state/use-foreground-effect";

const ACCESS_QUERY_KEY = ["locationAccess"];
/** Android's quick settings switch location services with no event and no change of app state. */
const POLL_INTERVAL_MS = 2000;

/** Returns the current location access, or null until it is known. Never prompts. */
export function useLocationAccess({ isEnabled }: { isEnabled: boolean }): LocationAccess | null {
  const { locationProvider } = useServices();
  const { data: access = null, refetch } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => locationProvider.getAccess(),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  useForegroundEffect(() => {
    if (isEnabled) void refetch();
  });
  return access;
}

/** Returns a function that prompts for the permission and resolves to the resulting access. */
export function useRequestLocationAccess(): () => Promise<LocationAccess> {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  return async function requestLocationAccess() {
    await locationProvider.requestPermission();
    const access = await locationProvider.getAccess();
    queryClient.setQueryData(ACCESS_QUERY_KEY, access);
    return access;
  };
}

/** Prompts for the permission once, as soon as `access` shows that it is missing. */
export function useLocationPrompt(access: LocationAccess | null): void {
  const requestLocationAccess = useRequestLocationAccess();
  const isPermissionKnown = access !== null && access !== "servicesOff";
  const promptIfMissing = useEffectEvent(() => {
    // Android can report an expired "Only this time" grant as denied, and still prompt.
    if (access === "undetermined" || access === "denied") void requestLocationAccess();
  });
  useEffect(() => {
    if (isPermissionKnown) promptIfMissing();
  }, [isPermissionKnown]);
}
