import { formatTimestamp, SIGN_OFF_ROLE_LABELS, type SignOff } from "@rodbook/domain";

import {
  buildSignaturePath,
  SIGN_OFF_STATUS_LABELS,
  SIGNATURE_SIZE,
  type SignOffState,
} from "../sign-off";
import {
  computeColumnWidthPx,
  createRow,
  createSpacer,
  createTextCell,
  stackBlocks,
  type Block,
  type Cell,
  type Section,
} from "./layout";

const SIGNATURE_HEIGHT_PX = 56;
const PRINTED_HASH_LENGTH = 15;

function createSignatureImage({ strokes }: SignOff): Block {
  const { width, height } = SIGNATURE_SIZE;
  const path = `<path d="${buildSignaturePath(strokes)}" fill="none" stroke="#000" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return {
    html: `<svg class="signature" width="${(SIGNATURE_HEIGHT_PX * width) / height}" height="${SIGNATURE_HEIGHT_PX}" viewBox="0 0 ${width} ${height}">${path}</svg>`,
    heightPx: SIGNATURE_HEIGHT_PX,
  };
}

function createNotice(text: string, widthPx: number): Block {
  const notice = createRow([createTextCell(text, "heading", widthPx)], { paddingBottomPx: 6 });
  return stackBlocks([createSpacer(SIGNATURE_HEIGHT_PX - notice.heightPx), notice]);
}

/** Returns `content` above a line, with `signer` and `detail` under it. */
function createSignatureCell(
  content: Block,
  signer: string,
  detail: string,
  widthPx: number,
): Cell {
  const lines = stackBlocks([
    createRow([{ ...content, widthPx }], { paddingBottomPx: 1, rule: "dark" }),
    createSpacer(3),
    createTextCell(signer, "strong", widthPx),
    createTextCell(detail, "label", widthPx),
  ]);
  return { ...lines, widthPx };
}

/** Returns a line to sign with a pen. */
function createBlankCell(roleLabel: string, widthPx: number): Cell {
  return createSignatureCell(
    createSpacer(SIGNATURE_HEIGHT_PX),
    roleLabel,
    "Signature, name and date",
    widthPx,
  );
}

function createSignOffCell({ role, status, signOff }: SignOffState, widthPx: number): Cell {
  if (!signOff) return createBlankCell(SIGN_OFF_ROLE_LABELS[role], widthPx);

  const signer = `${SIGN_OFF_ROLE_LABELS[role]}: ${signOff.signerName}`;
  const detail = `Signed ${formatTimestamp(signOff.signedAt)} · Check code ${signOff.contentHash.slice(0, PRINTED_HASH_LENGTH)}`;
  const content =
    status === "signed"
      ? createSignatureImage(signOff)
      : createNotice(SIGN_OFF_STATUS_LABELS[status], widthPx);
  return createSignatureCell(content, signer, detail, widthPx);
}

function createSection(cells: readonly Cell[]): Section {
  return {
    title: "Sign-off",
    isKeptWithPrevious: true,
    blocks: [createRow(cells, { paddingTopPx: 2 })],
  };
}

export function createSignatureSection(states: readonly SignOffState[], widthPx: number): Section {
  const cellWidthPx = computeColumnWidthPx(widthPx, states.length);
  return createSection(states.map((state) => createSignOffCell(state, cellWidthPx)));
}

export function createBlankSignatureSection(
  roleLabels: readonly string[],
  widthPx: number,
): Section {
  const cellWidthPx = computeColumnWidthPx(widthPx, roleLabels.length);
  return createSection(roleLabels.map((roleLabel) => createBlankCell(roleLabel, cellWidthPx)));
}
