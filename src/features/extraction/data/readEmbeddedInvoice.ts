import {
  decodePDFRawStream,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
  PDFArray,
  PDFRawStream,
  PDFString,
} from 'pdf-lib';

import { MAX_FILE_SIZE_BYTES } from '@/core/fileFormats';

import type { EInvoice } from '../domain/e-invoice/eInvoice';
import { parseEInvoice } from '../domain/e-invoice/parseEInvoice';

function getEntry(dictionary: PDFObject | undefined, key: string): PDFObject | undefined {
  return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined;
}

function listItems(array: PDFObject | undefined): PDFObject[] {
  if (!(array instanceof PDFArray)) return [];
  return array.asArray().flatMap((_item, index) => array.lookup(index) ?? []);
}

function listFileSpecifications({ catalog }: PDFDocument): PDFObject[] {
  // Iterating a set visits the nodes added meanwhile once each, so a cyclic name tree ends.
  const treeNodes = new Set([getEntry(getEntry(catalog, 'Names'), 'EmbeddedFiles')]);
  for (const treeNode of treeNodes) {
    for (const childNode of listItems(getEntry(treeNode, 'Kids'))) treeNodes.add(childNode);
  }
  return [...treeNodes].flatMap((treeNode) => listItems(getEntry(treeNode, 'Names')));
}

function isXmlFile(fileSpecification: PDFObject): boolean {
  const fileName = getEntry(fileSpecification, 'UF') ?? getEntry(fileSpecification, 'F');
  const isText = fileName instanceof PDFString || fileName instanceof PDFHexString;
  return isText && fileName.decodeText().toLowerCase().endsWith('.xml');
}

function parseAttachment(fileSpecification: PDFObject): EInvoice | null {
  const stream = getEntry(getEntry(fileSpecification, 'EF'), 'F');
  if (!(stream instanceof PDFRawStream)) return null;

  // The limit keeps a small compressed stream from filling the memory.
  return parseEInvoice(new Uint8Array(decodePDFRawStream(stream).getBytes(MAX_FILE_SIZE_BYTES)));
}

/** Resolves with the ZUGFeRD, Factur-X or XRechnung invoice that is attached to a PDF, or null. */
export async function readEmbeddedInvoice(pdfBytes: Uint8Array): Promise<EInvoice | null> {
  try {
    const pdfDocument = await PDFDocument.load(pdfBytes, { updateMetadata: false });
    for (const fileSpecification of listFileSpecifications(pdfDocument).filter(isXmlFile)) {
      const eInvoice = parseAttachment(fileSpecification);
      if (eInvoice) return eInvoice;
    }
    return null;
  } catch {
    // pdf-lib rejects encrypted and damaged files whose pages may still render and be recognized.
    return null;
  }
}
