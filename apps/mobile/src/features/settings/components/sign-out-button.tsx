import { formatCount } from "@rodbook/domain";
import { Button, ConfirmSheet, useShowToast } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useSession } from "../../../state/app-context";
import { describeStorageError } from "../../../state/describe-error";
import { useSyncStatus } from "../../sync/use-sync-status";

function describeSignOut(pendingCount: number): string {
  const signalWarning = "Signing back in needs signal.";
  if (pendingCount === 0) return signalWarning;
  const changes = formatCount(pendingCount, "change has", "changes have");
  return `${changes} not been sent. Unsent work stays on this phone and is sent when you sign back in here. ${signalWarning}`;
}

export function SignOutButton(): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const { pendingCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    session.signOut().catch((error: unknown) => {
      showToast({ message: describeStorageError(error) ?? "Signing out didn't work. Try again." });
    });
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="destructive"
        className="mt-2"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={describeSignOut(pendingCount)}
          confirmLabel={pendingCount > 0 ? "Sign out anyway" : "Yes, sign out"}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
