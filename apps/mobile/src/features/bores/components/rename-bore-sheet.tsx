import { BoreLogRepository } from "@rodbook/client/bores";
import type { BoreLog } from "@rodbook/domain";
import type { ReactNode } from "react";

import { NameSheet } from "../../../forms/name-sheet";
import { useRepository } from "../../../state/account-context";

interface RenameBoreSheetProps {
  boreLog: BoreLog;
  onClose: () => void;
}

export function RenameBoreSheet({ boreLog, onClose }: RenameBoreSheetProps): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  return (
    <NameSheet
      title="Rename bore"
      saveLabel="Save name"
      draftKey={`boreName:${boreLog.id}`}
      stem={boreLog.name}
      onSave={(name) => boreLogRepository.updateBoreLog(boreLog.id, { name })}
      onClose={onClose}
    />
  );
}
