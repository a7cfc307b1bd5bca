import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';

import { CII_INVOICE } from '@test/factories/sampleInvoices';

import { readEmbeddedInvoice } from './readEmbeddedInvoice';

async function createPdfWithAttachments(attachments: Record<string, string>): Promise<Uint8Array> {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage();
  for (const [fileName, text] of Object.entries(attachments)) {
    await pdfDocument.attach(Buffer.from(text).toString('base64'), fileName);
  }
  return pdfDocument.save();
}

/** Moves the attachments into a child node that lists its parent as its own child. */
async function nestAttachmentsInCycle(pdfBytes: Uint8Array): Promise<Uint8Array> {
  const pdfDocument = await PDFDocument.load(pdfBytes);
  const { catalog, context } = pdfDocument;
  const names = catalog.lookup(PDFName.of('Names'), PDFDict);
  const childNode = names.lookup(PDFName.of('EmbeddedFiles'), PDFDict);
  const rootReference = context.register(context.obj({ Kids: [context.register(childNode)] }));
  childNode.set(PDFName.of('Kids'), context.obj([rootReference]));
  names.set(PDFName.of('EmbeddedFiles'), rootReference);
  return pdfDocument.save();
}

describe('readEmbeddedInvoice', () => {
  it.each(['factur-x.xml', 'ZUGFeRD-invoice.xml', 'xrechnung.XML'])(
    'reads the attachment %s',
    async (fileName) => {
      const pdfBytes = await createPdfWithAttachments({ [fileName]: CII_INVOICE });

      expect((await readEmbeddedInvoice(pdfBytes))?.grossAmount).toBe(23800);
    },
  );

  it('skips attachments that are no invoice', async () => {
    const pdfBytes = await createPdfWithAttachments({
      'a.txt': 'Terms',
      'b.xml': '<Hours>8</Hours>',
      'factur-x.xml': CII_INVOICE,
    });

    expect((await readEmbeddedInvoice(pdfBytes))?.grossAmount).toBe(23800);
  });

  it('finds the attachment in a nested, cyclic name tree', async () => {
    const pdfBytes = await nestAttachmentsInCycle(
      await createPdfWithAttachments({ 'factur-x.xml': CII_INVOICE }),
    );

    expect((await readEmbeddedInvoice(pdfBytes))?.grossAmount).toBe(23800);
  });

  it('resolves with null for a PDF without attachments', async () => {
    expect(await readEmbeddedInvoice(await createPdfWithAttachments({}))).toBeNull();
  });

  it('resolves with null for a damaged PDF', async () => {
    expect(await readEmbeddedInvoice(Uint8Array.from(Buffer.from('%PD')))).toBeNull();
  });
});
