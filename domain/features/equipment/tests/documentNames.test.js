import { isGeneratedFileName } from "../documentNames.js";

test.each([
  "IMG_4402.jpg",
  "PXL_20260101_101500123.MP.jpg",
  "IMG-20260101-WA0003.jpg",
  "Screenshot 2026-01-01 at 10.15.00 AM.png",
  "Scan 0012.pdf",
  "1000004521.jpg",
  "1a2b3c4d-0000-4000-8000-00000000abcd.jpeg",
])("%s is a generated name", (name) => expect(isGeneratedFileName(name)).toBe(true));

test.each([
  "Lease 2026.pdf",
  "INV-0001 Harbor Heating.pdf",
  "WTW5100HW0.pdf",
  "فاتورة 12.pdf",
  "Photo 2",
  "2026",
])("%s is a chosen name", (name) => expect(isGeneratedFileName(name)).toBe(false));
