import { listChoices, ScrollScreen, SegmentedControl } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { RecordPhotos } from "../photos/record-photos";
import { ReadOnlyMessage } from "../projects/components/read-only-message";
import { BoreReportButton } from "../reports/components/bore-report-button";
import { SignOffSection } from "../sign-offs/components/sign-off-section";
import { RodsPanel } from "../rods/components/rods-panel";
import { useIsShortScreen } from "../rods/use-is-short-screen";
import { useKeypadState, useKeypadStore } from "../rods/use-keypad-store";
import { BoreSummary } from "./components/bore-summary";
import { useBoreWithProject, type BoreWithProject } from "./use-bore-logs";

const SEGMENT_LABELS = { rods: "Rods", details: "Details" };

function BoreEditor({
  boreLog,
  project,
  initialRodId,
}: BoreWithProject & { initialRodId?: string }): ReactNode {
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>("rods");
  const keypadStore = useKeypadStore(boreLog.id, project.depthUnit, initialRodId);
  const isKeypadOpen =
    useKeypadState(keypadStore, (state) => state.isOpen) && project.role !== "unassigned";
  const isCompact = useIsShortScreen() && isKeypadOpen && segment === "rods";

  return (
    <View className="flex-1">
      <ScreenHeader title={boreLog.name}>
        <BoreReportButton boreLog={boreLog} project={project} />
      </ScreenHeader>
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
          keypadStore={keypadStore}
          isKeypadOpen={isKeypadOpen}
        />
      )}
      {segment === "details" && (
        <ScrollScreen>
          <RecordPhotos
            parent={{ projectId: project.id, parentType: "bore", parentId: boreLog.id }}
            isReadOnly={project.role === "unassigned"}
          />
          <BoreSummary boreLog={boreLog} project={project} />
          <SignOffSection boreLog={boreLog} project={project} />
        </ScrollScreen>
      )}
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
  if (!bore) return <MissingRecordScreen noun="bore" />;
  // The keypad's store is created for one bore and one unit.
  return (
    <BoreEditor
      key={`${boreLogId}:${bore.project.depthUnit}`}
      {...bore}
      initialRodId={initialRodId}
    />
  );
}
