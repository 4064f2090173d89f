import { Button, Message, ProgressBar } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { describeExportError, UnreadablePhotosError } from "../export-errors";
import type { Exporter } from "../use-exporter";

/** Shows the running export's progress, or why the last one failed. */
export function ExportStatus({ exporter }: { exporter: Exporter }): ReactNode {
  const { progress, error } = exporter;
  if (progress) {
    return (
      <View className="flex-row items-center gap-2 pl-1">
        <View className="flex-1">
          <ProgressBar {...progress} />
        </View>
        <Button
          variant="plain"
          label="Cancel"
          accessibilityLabel="Cancel export"
          isDense
          onPress={exporter.cancelExport}
        />
      </View>
    );
  }
  if (!error) return null;
  return (
    <Message tone="error" text={describeExportError(error)}>
      {error instanceof UnreadablePhotosError && (
        <Button
          variant="plain"
          label="Export anyway"
          isDense
          onPress={exporter.retryWithPhotoGaps}
        />
      )}
    </Message>
  );
}
