import { PhotoRepository, type PhotoParent } from "@rodbook/client/photos";
import type { ReactNode } from "react";

import { useRepository } from "../../state/account-context";
import { PhotoGrid } from "./components/photo-grid";
import type { PhotoEditor } from "./photo-editor";
import { usePhotos } from "./use-photos";

interface RecordPhotosProps {
  parent: PhotoParent;
  isReadOnly: boolean;
}

/** The photos of a stored record. Each change is saved at once. */
export function RecordPhotos({ parent, isReadOnly }: RecordPhotosProps): ReactNode {
  const photoRepository = useRepository(PhotoRepository);
  const photos = usePhotos(parent.parentId);

  const editor: PhotoEditor = {
    captureTarget: { parent },
    countPhotos: () => photoRepository.listPhotos(parent.parentId).length,
    addPhoto: (photo) => photoRepository.addPhoto(parent, photo),
    setCaption: (photoId, caption) => photoRepository.setCaption(photoId, caption),
    deletePhoto: (photoId) => photoRepository.deletePhoto(photoId),
    restorePhoto: (photoId) => {
      photoRepository.restorePhoto(photoId);
      return true;
    },
  };
  return <PhotoGrid photos={photos} editor={editor} isReadOnly={isReadOnly} />;
}
