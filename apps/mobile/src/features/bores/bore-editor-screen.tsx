import type { Rod } from "@rodbook/domain";
import { IconButton, listChoices, SegmentedControl } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { ProfilePanel } from "../profile/components/profile-panel";
import { ReadOnlyMessage } from "../projects/components/read-only-message";
import { BoreReportButton } from "../reports/components/bore-report-button";
import { RodsPanel } from "../rods/components/rods-panel";
import { useIsShortScreen } from "../rods/use-is-short-screen";
import { useKeypadState, useKeypadStore } from "../rods/use-keypad-store";
import { TicketWarning } from "../tickets/components/ticket-warning";
import { DetailsPanel } from "./components/details-panel";
import { RenameBoreSheet } from "./components/rename-bore-sheet";
import { useStoreRodWaypoint } from "./use-automatic-gps";
import { useBoreAnalysis, useBoreWithProject, type AnalyzedBore } from "./use-bore-logs";

const SEGMENT_LABELS = { rods: "Rods", profile: "Profile", details: "Details" };

function BoreEditor({
  boreLog,
  project,
  analysis,
  initialRodId,
}: AnalyzedBore & { initialRodId?: string }): ReactNode {
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>("rods");
  const [isRenaming, setIsRenaming] = useState(false);
  const keypadStore = useKeypadStore(boreLog.id, project.depthUnit, initialRodId);
  const isKeypadOpen =
    useKeypadState(keypadStore, (state) => state.isOpen) && project.role !== "unassigned";
  const isRodSelected = useKeypadState(keypadStore, (state) => state.selection !== null);
  const isCompact = useIsShortScreen() && isKeypadOpen && segment === "rods";
  // The position is watched here, so that the fix stays fresh while the keypad is hidden.
  const storeRodWaypoint = useStoreRodWaypoint(boreLog.id);

  function editRod(rod: Rod): void {
    keypadStore.selectRod("edit", rod);
    setSegment("rods");
  }

  return (
    <View className="flex-1">
      <ScreenHeader title={boreLog.name}>
        {project.role !== "unassigned" && (
          <IconButton
            icon="pencil-outline"
            label="Rename bore"
            onPress={() => setIsRenaming(true)}
          />
        )}
        <BoreReportButton boreLogId={boreLog.id} />
      </ScreenHeader>
      {!(isCompact && isRodSelected) && <TicketWarning project={project} isCompact />}
      {!isCompact && (
        <View className="gap-2 px-4 pt-1 pb-2">
          <SegmentedControl
            label="View"
            choices={listChoices(SEGMENT_LABELS)}
            value={segment}
            onChange={setSegment}
          />
          <ReadOnlyMessage project={project} />
        </View>
      )}
      {segment === "rods" && (
        <RodsPanel
          boreLog={boreLog}
          project={project}
          analysis={analysis}
          keypadStore={keypadStore}
          isKeypadOpen={isKeypadOpen}
          onRodAppended={storeRodWaypoint}
        />
      )}
      {segment === "profile" && (
        <ProfilePanel boreLog={boreLog} project={project} analysis={analysis} onEditRod={editRod} />
      )}
      {segment === "details" && <DetailsPanel boreLog={boreLog} project={project} />}
      {isRenaming && <RenameBoreSheet boreLog={boreLog} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

interface BoreEditorScreenProps {
  boreLogId: string;
  /** A rod to load into the keypad when the screen opens. */
  initialRodId?: string;
}

export function BoreEditorScreen({ boreLogId, initialRodId }: BoreEditorScreenProps): ReactNode {
  const bore = useBoreWithProject(boreLogId);
  const analysis = useBoreAnalysis(boreLogId);
  if (!bore || !analysis) return <MissingRecordScreen noun="bore" />;
  // The keypad's store is created for one bore and one unit.
  return (
    <BoreEditor
      key={`${boreLogId}:${bore.project.depthUnit}`}
      {...bore}
      analysis={analysis}
      initialRodId={initialRodId}
    />
  );
}
