import { Button } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { HistorySheet, type HistorySheetProps } from "./history-sheet";

export function HistoryButton(sheetProps: Omit<HistorySheetProps, "onClose">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="History" icon="history" variant="card" onPress={() => setIsOpen(true)} />
      {isOpen && <HistorySheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
