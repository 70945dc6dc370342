import type { SampleFile } from '../simulation/shareFiles';
import { createPdf } from './createPdf';

const MARGIN = 50;
const COLUMN_OFFSETS = [0, 210, 300, 390];
const ROW_HEIGHT = 26;

const ANALYTES: [name: string, unit: string, low: number, high: number][] = [
  ['White blood cells', '10^9/L', 3.5, 9.5],
  ['Neutrophils', '%', 40, 75],
  ['Red blood cells', '10^12/L', 4.3, 5.8],
  ['Haemoglobin', 'g/L', 130, 175],
  ['Platelets', '10^9/L', 125, 350],
  ['Prothrombin time', 's', 9.8, 12.1],
  ['INR', '', 0.8, 1.2],
  ['Fibrinogen', 'g/L', 2, 4],
  ['Glucose', 'mmol/L', 3.9, 6.1],
  ['HbA1c', '%', 4, 6],
  ['Sodium', 'mmol/L', 137, 147],
  ['Potassium', 'mmol/L', 3.5, 5.3],
  ['Chloride', 'mmol/L', 99, 110],
  ['Urea', 'mmol/L', 3.1, 8],
  ['Creatinine', 'µmol/L', 57, 97],
  ['Alanine aminotransferase', 'U/L', 9, 50],
  ['Albumin', 'g/L', 40, 55],
  ['Total cholesterol', 'mmol/L', 2.8, 5.2],
  ['LDL cholesterol', 'mmol/L', 1.5, 3.4],
  ['Triglycerides', 'mmol/L', 0.5, 1.7],
  ['Homocysteine', 'µmol/L', 5, 15],
  ['C-reactive protein', 'mg/L', 0, 8],
];

function drawRow(document: PDFKit.PDFDocument, rowIndex: number, cells: string[], color: string): void {
  const top = 140 + rowIndex * ROW_HEIGHT;
  if (rowIndex % 2 === 0) {
    document.rect(MARGIN - 6, top - 8, document.page.width - 2 * MARGIN + 12, ROW_HEIGHT).fill('#F1F5F9');
  }
  document.fillColor(color).font(rowIndex === 0 ? 'Helvetica-Bold' : 'Helvetica');
  COLUMN_OFFSETS.forEach((offset, index) => document.text(cells[index] ?? '', MARGIN + offset, top));
}

function drawPage(document: PDFKit.PDFDocument, pageIndex: number): void {
  document.addPage().font('Helvetica-Bold').fontSize(22).fillColor('#0F172A');
  document.text(`Laboratory report, day ${pageIndex + 1}`, MARGIN, 60);
  document.font('Helvetica').fontSize(11).text('County Hospital · Sample data, not a patient', MARGIN, 92);
  drawRow(document, 0, ['Test', 'Result', 'Unit', 'Reference'], '#0F172A');
  ANALYTES.forEach(([name, unit, low, high], index) => {
    const value = low + ((high - low) * (((index * 7 + pageIndex * 3) % 13) + 1)) / 11.5;
    const cells = [name, `${value.toFixed(1)}${value > high ? '  H' : ''}`, unit, `${low} – ${high}`];
    drawRow(document, index + 1, cells, value > high ? '#B91C1C' : '#1F2937');
  });
}

export function drawLabReport(name = 'Labs.pdf', pageCount = 3): Promise<SampleFile> {
  return createPdf(name, (document) => {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      drawPage(document, pageIndex);
    }
  });
}
