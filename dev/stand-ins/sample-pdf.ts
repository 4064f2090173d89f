/** Returns a one-page PDF of `title` and `lines`, which must be ASCII. */
export function createSamplePdf(title: string, lines: readonly string[]): Uint8Array<ArrayBuffer> {
  const showLine = (text: string): string => `(${text.replace(/[\\()]/g, "\\$&")}) Tj T*`;
  const content = `BT 72 720 Td 28 TL /F1 20 Tf ${showLine(title)} /F1 12 Tf ${lines.map(showLine).join(" ")} ET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ];

  let body = "%PDF-1.4\n";
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + offsetTable + trailer);
}
