import { useShowToast } from "@rodbook/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { describeCaptureErrors, describeRecovery } from "./describe-photos";
import { recoverInterruptedCapture } from "./interrupted-capture";

/**
 * On mount, recovers the photos of a picker behind which the app was killed, and tells the user.
 * Then calls `onFinished`, whether or not there were any, unless the caller has unmounted.
 */
export function useCaptureRecovery(onFinished?: () => void): void {
  const services = useServices();
  const { store } = useAccount();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const handleFinished = useEffectEvent(() => onFinished?.());

  useEffect(() => {
    let isMounted = true;
    // A caller that mounts during a recovery joins it through the shared query key.
    void queryClient
      .fetchQuery({
        queryKey: ["captureRecovery"],
        queryFn: () => recoverInterruptedCapture(services, store),
      })
      .then(
        (recovery) => recovery && showToast({ message: describeRecovery(recovery) }),
        (error: unknown) => showToast({ message: describeCaptureErrors([error]) }),
      )
      .then(() => isMounted && handleFinished());
    return () => {
      isMounted = false;
    };
  }, [services, store, queryClient, showToast]);
}
