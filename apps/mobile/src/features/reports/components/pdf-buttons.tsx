import { Button } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { CreateExport } from "../export-context";
import type { Exporter } from "../use-exporter";

interface PdfButtonsProps {
  exporter: Exporter;
  /** Null disables the buttons. */
  createExport: CreateExport | null;
}

export function PdfButtons({ exporter, createExport }: PdfButtonsProps): ReactNode {
  const buttonProps = {
    isDense: true,
    isDisabled: !createExport || exporter.progress !== null,
    className: "grow",
  };
  return (
    <View className="flex-row gap-3">
      <Button
        {...buttonProps}
        variant="tinted"
        label="Preview"
        accessibilityLabel="Preview PDF"
        onPress={() => createExport && exporter.startExport("preview", createExport)}
      />
      <Button
        {...buttonProps}
        icon="export-variant"
        label="Send PDF"
        onPress={() => createExport && exporter.startExport("share", createExport)}
      />
    </View>
  );
}
