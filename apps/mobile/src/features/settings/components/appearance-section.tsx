import { listChoices, Section, SegmentedControl } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useSession } from "../../../state/app-context";
import { useLocalWrite } from "../../../state/use-local-write";
import { APPEARANCE_LABELS, getAppearance, saveAppearance, type Appearance } from "../appearance";

export function AppearanceSection(): ReactNode {
  const session = useSession();
  const runWrite = useLocalWrite();
  const [appearance, setAppearance] = useState(() => getAppearance(session));

  function handleChange(nextAppearance: Appearance): void {
    if (runWrite(() => saveAppearance(session, nextAppearance))) setAppearance(nextAppearance);
  }

  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        choices={listChoices(APPEARANCE_LABELS)}
        value={appearance}
        onChange={handleChange}
      />
    </Section>
  );
}
