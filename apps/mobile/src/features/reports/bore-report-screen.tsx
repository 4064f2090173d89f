import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useBoreWithProject } from "../bores/use-bore-logs";
import { usePhotos } from "../photos/use-photos";
import { SignOffSection } from "../sign-offs/components/sign-off-section";
import { SignedContentSummary } from "../sign-offs/components/signed-content-summary";
import { useBoreContent } from "../sign-offs/use-sign-offs";
import { ExportPage } from "./components/export-page";
import { MissingPhotosMessage } from "./components/missing-photos-message";
import { PdfButtons } from "./components/pdf-buttons";
import { exportBoreLog } from "./create-exports";
import { useExporter } from "./use-exporter";

export function BoreReportScreen({ boreLogId }: { boreLogId: string }): ReactNode {
  const bore = useBoreWithProject(boreLogId);
  const content = useBoreContent(boreLogId);
  const photos = usePhotos(boreLogId);
  const exporter = useExporter();
  if (!bore || !content) return <MissingRecordScreen noun="bore" />;

  return (
    <ExportPage
      exporter={exporter}
      notice={<MissingPhotosMessage photos={photos} />}
      buttons={
        <PdfButtons
          exporter={exporter}
          createExport={(context) => exportBoreLog(bore.project.id, boreLogId, context)}
        />
      }
    >
      <ScreenHeader title="Sign and Send" />
      <SignedContentSummary content={content} project={bore.project} />
      <SignOffSection {...bore} />
    </ExportPage>
  );
}
