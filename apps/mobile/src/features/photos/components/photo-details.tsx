import { formatCoordinatePair, formatTimestamp } from "@rodbook/domain";
import { Icon, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useTransferProgress } from "../../sync/use-transfer-progress";
import { PHOTO_STATE_STYLES } from "../describe-photos";
import type { DisplayedPhoto } from "../photo-editor";

/** A photo's caption, upload state, time and position. */
export function PhotoDetails({ photo }: { photo: DisplayedPhoto }): ReactNode {
  const { id, caption, file, takenAt, lat, lng } = photo;
  const { label, icon, color } = PHOTO_STATE_STYLES[file.state];
  const fraction = useTransferProgress(id);
  const transferLabel = file.state === "absent" ? "Downloading" : "Uploading";
  return (
    <ScrollView className="max-h-48" style={{ flexGrow: 0 }} alwaysBounceVertical={false}>
      <View className="gap-0.5 px-4 pt-3">
        {caption !== "" && (
          <Text isDense variant="heading">
            {caption}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          <Text isDense color="muted-foreground">
            {formatTimestamp(takenAt)}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} color={color} size={20} />
            <Text isDense variant="strong" color={color} className="shrink">
              {fraction === null ? label : `${transferLabel} ${Math.round(fraction * 100)}%`}
            </Text>
          </View>
        </View>
        {lat !== null && lng !== null && (
          <Text isDense color="muted-foreground">
            {formatCoordinatePair({ lat, lng })}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}
