import { Button } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { HistorySheet, type HistorySheetProps } from "./history-sheet";

export function HistoryButton(sheetProps: Omit<HistorySheetProps, "onClose">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button label="History" icon="history" variant="card" onPress={openSheet} />
      {isOpen && <HistorySheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
