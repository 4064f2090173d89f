import type { PdfDocument } from "@rodbook/reports";

type PrintOptions = PdfDocument["printOptions"];

const CSS_PIXELS_PER_POINT = 96 / 72;
const IMAGE_PIXELS_PER_POINT = 2;
/** The catalog and the page tree are objects 1 and 2. */
const FIRST_PAGE_OBJECT_ID = 3;
const OBJECTS_PER_PAGE = 3;

/** Returns `pageXml` as a JPEG, in a string of one byte a character. */
async function rasterizePage(pageXml: string, { width, height }: PrintOptions): Promise<string> {
  const size = `width="${width * CSS_PIXELS_PER_POINT}" height="${height * CSS_PIXELS_PER_POINT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="white"/><foreignObject ${size}>${pageXml}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement("canvas");
  canvas.width = width * IMAGE_PIXELS_PER_POINT;
  canvas.height = height * IMAGE_PIXELS_PER_POINT;
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return atob(canvas.toDataURL("image/jpeg").split(",")[1]);
}

/** Returns each page of the report as an XHTML document of its own. */
function splitPages(html: string): string[] {
  const report = new DOMParser().parseFromString(html, "text/html");
  return [...report.body.children].map((page) => {
    report.body.replaceChildren(page);
    return new XMLSerializer().serializeToString(report.documentElement);
  });
}

function formatStream(entries: string, data: string): string {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

function listPageObjects(jpeg: string, pageId: number, { width, height }: PrintOptions): string[] {
  const imageSize = `/Width ${width * IMAGE_PIXELS_PER_POINT} /Height ${height * IMAGE_PIXELS_PER_POINT}`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${pageId + 1} 0 R /Resources << /XObject << /Image ${pageId + 2} 0 R >> >> >>`,
    formatStream("", `${width} 0 0 ${height} 0 0 cm /Image Do`),
    formatStream(
      `/Subtype /Image ${imageSize} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    ),
  ];
}

/** Numbers `objects` from 1, and adds the header, the cross-reference table and the trailer. */
function formatPdf(objects: readonly string[]): string {
  let body = "%PDF-1.4\n";
  let references = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    references += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${body}${references}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** A web page cannot print to a file, so each page of this PDF is a picture, with no text layer. */
export async function renderRasterPdf(printOptions: PrintOptions): Promise<Blob> {
  const jpegs = await Promise.all(
    splitPages(printOptions.html).map((pageXml) => rasterizePage(pageXml, printOptions)),
  );
  const pageIds = jpegs.map((_jpeg, index) => FIRST_PAGE_OBJECT_ID + index * OBJECTS_PER_PAGE);
  const pdf = formatPdf([
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${pageIds.length} /Kids [${pageIds.map((id) => `${id} 0 R`).join(" ")}] >>`,
    ...jpegs.flatMap((jpeg, index) => listPageObjects(jpeg, pageIds[index], printOptions)),
  ]);
  return new Blob([Uint8Array.from(pdf, (character) => character.charCodeAt(0))]);
}
