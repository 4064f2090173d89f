import { formatCoordinatePair, formatTimestamp, type Photo } from "@rodbook/domain";

import { clampValue } from "../drawings/plane";
import {
  COLUMN_GAP_PX,
  createNotes,
  createRow,
  createSpacer,
  createTextCell,
  stackBlocks,
  type Block,
  type Cell,
  type Field,
} from "./layout";

const PHOTO_HEIGHT_PX = 216;
const MIN_PHOTO_WIDTH_PX = 162;
const MAX_PHOTO_WIDTH_PX = 340;
/** A taller caption is printed under the row of photos, across the page. */
const MAX_CAPTION_HEIGHT_PX = 60;

/** `data:image/…` URIs by photo id. A photo with no entry is printed as a labeled gap. */
export type PhotoDataUris = ReadonlyMap<string, string>;

interface Figure extends Cell {
  /** The value is null if the caption is in the cell. */
  longCaption: Field;
}

function createImage(dataUri: string | undefined, widthPx: number): Block {
  const style = `width:${widthPx}px;height:${PHOTO_HEIGHT_PX}px`;
  // Only a quote can end the attribute; full HTML escaping would enlarge base64 text by 8%.
  const html = dataUri?.startsWith("data:image/")
    ? `<img style="${style}" alt="" src="${dataUri.replaceAll('"', "%22")}">`
    : `<div class="missing-photo body" style="${style}">Photo not on this phone</div>`;
  return { html, heightPx: PHOTO_HEIGHT_PX };
}

function createFigure(photo: Photo, label: string, photoDataUris: PhotoDataUris): Figure {
  const { id, width, height, takenAt, lat, lng } = photo;
  const widthPx = clampValue(
    Math.round((PHOTO_HEIGHT_PX * width) / height),
    MIN_PHOTO_WIDTH_PX,
    MAX_PHOTO_WIDTH_PX,
  );
  const caption = createTextCell(
    photo.caption.trim() ? `${label}: ${photo.caption}` : label,
    "body",
    widthPx,
  );
  const isCaptionLong = caption.heightPx > MAX_CAPTION_HEIGHT_PX;
  const details = [formatTimestamp(takenAt)];
  if (lat !== null && lng !== null) details.push(formatCoordinatePair({ lat, lng }));

  const content = stackBlocks([
    createImage(photoDataUris.get(id), widthPx),
    createSpacer(3),
    isCaptionLong ? createTextCell(label, "body", widthPx) : caption,
    ...details.map((text) => createTextCell(text, "label", widthPx)),
  ]);
  return { ...content, widthPx, longCaption: [label, isCaptionLong ? photo.caption : null] };
}

function packIntoRows(figures: readonly Figure[], widthPx: number): Figure[][] {
  const rows: Figure[][] = [];
  let remainingPx = 0;
  for (const figure of figures) {
    if (figure.widthPx > remainingPx) {
      rows.push([]);
      remainingPx = widthPx;
    }
    rows[rows.length - 1].push(figure);
    remainingPx -= figure.widthPx + COLUMN_GAP_PX;
  }
  return rows;
}

/** Lays out one record's photos in rows of equal height, uncropped and captioned. */
export function createPhotoBlocks(
  photos: readonly Photo[],
  photoDataUris: PhotoDataUris,
  widthPx: number,
): Block[] {
  const figures = photos.map((photo, index) =>
    createFigure(photo, `Photo ${index + 1}`, photoDataUris),
  );
  return packIntoRows(figures, widthPx).flatMap((row) => [
    createRow(row, { paddingTopPx: 10 }),
    ...createNotes(
      row.map(({ longCaption }) => longCaption),
      widthPx,
    ),
  ]);
}
