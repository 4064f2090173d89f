import { BoreLogRepository } from "@rodbook/client/bores";
import { Button, Sheet, Text } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";

interface MarkCompleteSheetProps {
  boreLogId: string;
  onContinue: () => void;
  onClose: () => void;
}

/** The status is signed content, so completing the bore afterward would invalidate the signature. */
export function MarkCompleteSheet({
  boreLogId,
  onContinue,
  onClose,
}: MarkCompleteSheetProps): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  const runWrite = useLocalWrite();

  function completeBore(): void {
    if (runWrite(() => boreLogRepository.updateBoreLog(boreLogId, { status: "complete" })))
      onContinue();
  }

  return (
    <Sheet title="Is this bore finished?" onClose={onClose}>
      <Text className="px-1 pb-1">
        It is still marked Drilling. If you mark it complete after signing, it has to be signed
        again.
      </Text>
      <Button label="Mark complete and sign" onPress={completeBore} />
      <Button label="Sign while still drilling" variant="card" onPress={onContinue} />
    </Sheet>
  );
}
