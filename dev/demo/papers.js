import { html } from "@tendbook/domain/templates/html.js";
import sharp from "sharp";

/** A JPEG of a slip of paper with these lines on it. */
export const drawSlip = (lines) => {
  const line = (text, index) =>
    html`<text
      x="150"
      y="${200 + index * 90}"
      font-size="${index ? 36 : 48}"
      font-family="monospace"
      >${text}</text
    >`;
  const picture = html`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
    <rect width="900" height="900" fill="#B89B7A" />
    <rect x="100" y="70" width="700" height="760" fill="#FFFDF7" />
    ${lines.map(line)}
  </svg>`;
  return sharp(Buffer.from(String(picture)))
    .jpeg()
    .toBuffer();
};

/** A one-page PDF that shows a line of plain ASCII. */
export const drawLeaflet = (title) => {
  const text = `BT /F1 24 Tf 72 700 Td (${title}) Tj ET`;
  const font = "<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>";
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources ${font} >>`,
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
  ];
  let body = "%PDF-1.4\n";
  let index = "xref\n0 5\n0000000000 65535 f \n";
  for (const [position, object] of objects.entries()) {
    index += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}${index}trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
};
