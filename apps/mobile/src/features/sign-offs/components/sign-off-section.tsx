import type { SignOffRole } from "@rodbook/domain";
import { RowGroup, Section } from "@rodbook/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { BoreWithProject } from "../../bores/use-bore-logs";
import { useSignOffStates } from "../use-sign-offs";
import { MarkCompleteSheet } from "./mark-complete-sheet";
import { SignOffRow } from "./sign-off-row";
import { SignOffSheet } from "./sign-off-sheet";

interface OpenSheet {
  kind: "signOff" | "markComplete";
  role: SignOffRole;
}

export function SignOffSection({ boreLog, project }: BoreWithProject): ReactNode {
  const states = useSignOffStates(boreLog.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openState = states.find(({ role }) => sheet?.kind === "signOff" && role === sheet.role);
  const isReadOnly = project.role === "unassigned";

  function openForm(role: SignOffRole): void {
    setSheet(null);
    router.navigate(`/bores/${boreLog.id}/sign/${role}`);
  }

  function startSigning(role: SignOffRole): void {
    const isDrilling = (boreLog.status ?? "drilling") === "drilling";
    // Completing the bore now would invalidate the other role's signature.
    const hasOtherSignature = states.some(
      (state) => state.role !== role && state.status === "signed",
    );
    if (isDrilling && !hasOtherSignature) setSheet({ kind: "markComplete", role });
    else openForm(role);
  }

  return (
    <Section title="Sign-off">
      <RowGroup>
        {states.map((state) => (
          <SignOffRow
            key={state.role}
            state={state}
            isReadOnly={isReadOnly}
            onSign={() => startSigning(state.role)}
            onOpen={() => setSheet({ kind: "signOff", role: state.role })}
          />
        ))}
      </RowGroup>
      {sheet?.kind === "markComplete" && (
        <MarkCompleteSheet
          boreLogId={boreLog.id}
          onContinue={() => openForm(sheet.role)}
          onClose={() => setSheet(null)}
        />
      )}
      {openState?.signOff && (
        <SignOffSheet
          signOff={openState.signOff}
          status={openState.status}
          isReadOnly={isReadOnly}
          onSignAgain={() => startSigning(openState.role)}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
