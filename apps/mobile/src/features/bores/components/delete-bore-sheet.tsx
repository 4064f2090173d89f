import { BoreLogRepository } from "@rodbook/client/bores";
import type { BoreLog } from "@rodbook/domain";
import { ConfirmSheet } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";
import { describeContents } from "../../records/describe-contents";

export function DeleteBoreSheet({
  boreLog,
  onClose,
}: {
  boreLog: BoreLog;
  onClose: () => void;
}): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  const runWrite = useLocalWrite();
  const contentsText = describeContents((entity) =>
    boreLogRepository.countChildren(boreLog.id, entity),
  );
  return (
    <ConfirmSheet
      title={`Delete ${boreLog.name}?`}
      message={`${contentsText} It will be deleted for everyone on the project.`}
      confirmLabel="Delete bore"
      isDestructive
      onConfirm={() => runWrite(() => boreLogRepository.deleteBoreLog(boreLog.id))}
      onClose={onClose}
    />
  );
}
