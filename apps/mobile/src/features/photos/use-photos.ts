import { PhotoRepository, type FirstPhoto, type PhotoWithFile } from "@rodbook/client/photos";
import type { PhotoParentType } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

const PHOTO_TOPICS = ["photo", "media"];

export function usePhotos(parentId: string): PhotoWithFile[] {
  const photoRepository = useRepository(PhotoRepository);
  return useLocalQuery({
    queryKey: ["photos", parentId],
    topics: PHOTO_TOPICS,
    readData: () => photoRepository.listPhotos(parentId),
  });
}

/** Returns each record's first photo by record id. Call it once for a list, not in each row. */
export function useFirstPhotos(
  projectId: string,
  parentType: PhotoParentType,
): Record<string, FirstPhoto | undefined> {
  const photoRepository = useRepository(PhotoRepository);
  return useLocalQuery({
    queryKey: ["firstPhotos", projectId, parentType],
    topics: PHOTO_TOPICS,
    readData: () => photoRepository.getFirstPhotos(projectId, parentType),
  });
}
