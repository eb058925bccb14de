import { renderWithPdfMake } from '../../../domain/documents/renderWithPdfMake';

export const pdfRenderer = { renderPdf: renderWithPdfMake };
