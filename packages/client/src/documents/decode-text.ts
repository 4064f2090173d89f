import { strFromU8 } from "fflate";

/** The characters of the bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = "€\u0081‚ƒ„…†‡ˆ‰Š‹Œ\u008DŽ\u008F\u0090‘’“”•–—˜™š›œ\u009DžŸ";

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  ).join("");
}

/** Decodes what Notepad and Excel save. The phone's `TextDecoder` supports UTF-8 only. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decodeUtf16(bytes.subarray(2), true);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decodeUtf16(bytes.subarray(2), false);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return strFromU8(bytes, true).replace(
      /[\u0080-\u009F]/g,
      (character) => WINDOWS_1252_CHARACTERS[character.charCodeAt(0) - 0x80],
    );
  }
}
