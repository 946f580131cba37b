import { PDFDocument, StandardFonts } from 'pdf-lib';

export const PACKING_LIST_TEXT = `Packing list

- A towel and a warm layer
- Water and lunch
- A tide table
- The return ticket
`;

const TICKET_PAGES = [
  ['Outward ticket', 'Saturday, 07:42\nCoach C, seats 41 and 42'],
  ['Return ticket', 'Saturday, 18:15\nCoach A, seats 7 and 8'],
] as const;

/** Returns the same bytes on every call. */
export async function createTicketsPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const titleFont = await pdf.embedFont(StandardFonts.TimesRomanBold);
  const bodyFont = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const [title, body] of TICKET_PAGES) {
    const page = pdf.addPage([420, 595]);
    page.drawText(title, { x: 36, y: 530, size: 30, font: titleFont });
    page.drawText(body, { x: 36, y: 496, size: 19, lineHeight: 30, font: bodyFont });
  }
  return Buffer.from(await pdf.save());
}
