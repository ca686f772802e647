import type { Font } from 'fontkit';

// PDFKit accepts a fontkit font, which @types/pdfkit does not declare.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(source: Font): this;
    }
  }
}
