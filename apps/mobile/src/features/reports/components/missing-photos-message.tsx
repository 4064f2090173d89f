import { formatCount, type Photo } from "@rodbook/domain";
import { Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useAccount } from "../../../state/account-context";
import { useLocalQuery } from "../../../state/use-local-query";

/** Counts those of `photos` that a PDF made now would print as gaps. */
export function MissingPhotosMessage({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { media } = useAccount().store;
  const missingCount = useLocalQuery({
    queryKey: ["missingPhotoCount", photos.map((photo) => photo.id)],
    topics: ["media"],
    readData: () => media.addFiles(photos).filter(({ file }) => file.state === "absent").length,
  });
  if (missingCount === 0) return null;
  const subject = formatCount(missingCount, "photo is", "photos are");
  const gapText = missingCount === 1 ? "an empty frame" : "empty frames";
  return (
    <Message
      tone="warning"
      icon="image-off-outline"
      text={`${subject} not on this phone yet and will print as ${gapText}.`}
    />
  );
}
