import { ProjectRepository } from "@rodbook/client/projects";
import { ENTITIES, type ProjectSnapshot } from "@rodbook/domain";
import { CLOSE_OUT_SECTIONS, listCloseOutPhotos, type ExportFormat } from "@rodbook/reports";
import { Button, listChoices, SegmentedControl } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useToday } from "../../state/use-today";
import { getSelection, type CloseOutOptions } from "./close-out-options";
import { CloseOutFields } from "./components/close-out-fields";
import { DataFormatField, FORMAT_LABELS } from "./components/data-format-field";
import { ExportPage } from "./components/export-page";
import { MissingPhotosMessage } from "./components/missing-photos-message";
import { PdfButtons } from "./components/pdf-buttons";
import { exportCloseOut, exportProjectData } from "./create-exports";
import { useExporter } from "./use-exporter";

const SEGMENT_LABELS = { report: "PDF report", data: "Data files" };

function ProjectExport({ snapshot }: { snapshot: ProjectSnapshot }): ReactNode {
  const projectId = snapshot.project.id;
  const today = useToday();
  const exporter = useExporter();
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>("report");
  const [format, setFormat] = useState<ExportFormat>("csv");
  const [options, setOptions] = useState<CloseOutOptions>({
    period: "project",
    customRange: { firstDate: today, lastDate: today },
    sections: CLOSE_OUT_SECTIONS,
  });
  const selection = getSelection(options, today);
  const photos = selection && segment === "report" ? listCloseOutPhotos(snapshot, selection) : [];

  const buttons =
    segment === "report" ? (
      <PdfButtons
        exporter={exporter}
        createExport={selection && ((context) => exportCloseOut(projectId, selection, context))}
      />
    ) : (
      <Button
        icon="export-variant"
        label={`Send ${FORMAT_LABELS[format]}`}
        isDense
        isDisabled={exporter.progress !== null}
        onPress={() =>
          exporter.startExport("share", (context) => exportProjectData(projectId, format, context))
        }
      />
    );

  return (
    <ExportPage
      exporter={exporter}
      notice={<MissingPhotosMessage photos={photos} />}
      buttons={buttons}
    >
      <ScreenHeader title="Export Project" />
      <SegmentedControl
        label="Export as"
        choices={listChoices(SEGMENT_LABELS)}
        value={segment}
        onChange={setSegment}
      />
      {segment === "report" ? (
        <CloseOutFields options={options} today={today} onChange={setOptions} />
      ) : (
        <DataFormatField
          format={format}
          hasWaypoints={snapshot.records.waypoint.length > 0}
          onChange={setFormat}
        />
      )}
    </ExportPage>
  );
}

export function ProjectExportScreen({ projectId }: { projectId: string }): ReactNode {
  const projectRepository = useRepository(ProjectRepository);
  const snapshot = useLocalQuery({
    queryKey: ["projectSnapshot", projectId],
    topics: ENTITIES,
    readData: () => projectRepository.getProjectSnapshot(projectId),
  });
  return snapshot ? <ProjectExport snapshot={snapshot} /> : <MissingRecordScreen noun="project" />;
}
