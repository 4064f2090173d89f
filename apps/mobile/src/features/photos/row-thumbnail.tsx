import type { FirstPhoto } from "@rodbook/client/photos";
import { Icon, Text, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PhotoImage } from "./components/photo-image";
import { PHOTO_STATE_STYLES } from "./describe-photos";

interface RowThumbnailProps {
  /** The record's entry in the result of `useFirstPhotos`. */
  photo: FirstPhoto | undefined;
  /** Shown for a record with no photos. */
  icon: IconName;
}

/** A record's first photo and photo count, for the `leading` slot of a `ListRow`. */
export function RowThumbnail({ photo, icon }: RowThumbnailProps): ReactNode {
  return (
    <View className="size-14 items-center justify-center overflow-hidden rounded-lg bg-background">
      {photo?.file.uri ? (
        <PhotoImage uri={photo.file.uri} contentFit="cover" />
      ) : (
        <Icon name={photo ? PHOTO_STATE_STYLES.absent.icon : icon} color="muted-foreground" />
      )}
      {photo && photo.photoCount > 1 && (
        <View className="absolute right-0 bottom-0 rounded-tl-lg bg-foreground px-1.5">
          <Text variant="strong" color="background" isDense className="text-sm">
            {photo.photoCount}
          </Text>
        </View>
      )}
    </View>
  );
}
