import { Icon, Spinner, Text, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useTransferProgress } from "../../sync/use-transfer-progress";
import { PHOTO_STATE_STYLES } from "../describe-photos";
import type { DisplayedPhoto } from "../photo-editor";
import { PhotoImage } from "./photo-image";

const CELL_CLASSES = "w-1/4 p-1";
const TILE_CLASSES = "aspect-square items-center justify-center overflow-hidden rounded-lg bg-card";

function PressableTile({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={CELL_CLASSES}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className={`${TILE_CLASSES} active:opacity-70`}
      >
        {children}
      </Pressable>
    </View>
  );
}

interface PhotoTileProps {
  photo: DisplayedPhoto;
  photoNumber: number;
  onPress: () => void;
}

export function PhotoTile({
  photo: { id, caption, file },
  photoNumber,
  onPress,
}: PhotoTileProps): ReactNode {
  const { label, icon, color } = PHOTO_STATE_STYLES[file.state];
  const fraction = useTransferProgress(id);
  return (
    <PressableTile
      label={[`Photo ${photoNumber}`, caption, label].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      {file.uri ? (
        <PhotoImage uri={file.uri} contentFit="cover" />
      ) : (
        <Icon name={icon} color={color} size={30} />
      )}
      {file.state !== "absent" && file.state !== "staged" && (
        <View className="absolute top-1 right-1 size-6 items-center justify-center rounded-full bg-card">
          <Icon name={icon} color={color} size={16} />
        </View>
      )}
      {fraction !== null && (
        <View
          className="absolute bottom-0 left-0 h-1.5 bg-primary"
          style={{ width: `${fraction * 100}%` }}
        />
      )}
    </PressableTile>
  );
}

export function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <PressableTile label={label} onPress={onPress}>
      <Icon name={icon} color="primary" size={26} />
      <Text variant="strong" color="primary" isDense numberOfLines={1}>
        {label}
      </Text>
    </PressableTile>
  );
}

export function SpinnerTile(): ReactNode {
  return (
    <View className={CELL_CLASSES}>
      <View className={TILE_CLASSES}>
        <Spinner />
      </View>
    </View>
  );
}
