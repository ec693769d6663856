import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import type { Walkthrough } from './support/Walkthrough';

async function copyInFile(app: Walkthrough, page: Page, name: string, bytes: Uint8Array) {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButtons('Add', 'Copy in');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function createFormPdf(): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.getForm().createTextField('Amount');
  return pdf;
}

test('reading a PDF', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await device.failCalls('pdfRenderer.renderPage', '"pageIndex":2');
  await device.holdCalls('pdfRenderer.renderPage', '"pageIndex":3');
  await app.pressButtons(/^Tax 2026,/, /^Tax return,/, 'Next page', 'Next page');
  await app.captureState('page-failure', 'This page did not open');
  await app.pressButtons('Next page');
  await app.captureState('page-loading', 'Page 4 of 4');
  await device.clearFaults();
  await app.pressButtons('Back', /^Tax return,/);
  await page.getByTestId('viewer-page').first().waitFor();
  await app.captureState('first-page', 'Page 1 of 4');
  await app.pressButtons('More');
  await app.captureState('actions', 'Open in another app');
  await app.closeOverlay();
  await app.pressButtons('Back');
  await app.captureState('thumbnail', /^Tax return,/);

  expect(app.defects).toEqual([]);
});

test('a PDF that replaced another file', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await device.overwriteFile('Blood panel.jpg.asc', 'Tax 2026/Tax return.pdf.gpg');
  await app.pressButtons(/^Blood panel,/, 'Next page');
  await app.captureState('invalid', 'Changed after it was saved');

  expect(app.defects).toEqual([]);
});

test('documents that need another app', async ({ app, device, page, openScenario }) => {
  const pdf = await createFormPdf();
  await openScenario('empty');
  await copyInFile(app, page, 'Claim.pdf', await pdf.save({ useObjectStreams: false }));
  await app.pressButtons(/^Claim,/);
  await page.getByTestId('viewer-page').waitFor();
  await app.captureState('form', 'Form entries may be missing');
  await app.pressButtons('Back');
  pdf.encrypt({ userPassword: 'test' });
  await copyInFile(app, page, 'Payslip.pdf', await pdf.save());
  await app.pressButtons(/^Payslip,/);
  await app.captureState('password', 'This PDF has a password');
  await app.pressButtons('Back');
  await copyInFile(app, page, 'Letter.docx', new Uint8Array(16));
  await app.pressButtons(/^Letter,/);
  await app.captureState('other-document', 'DOCX document');
  await app.pressButtons('Back');
  await copyInFile(app, page, 'Offer.docx', new Uint8Array(32));
  await app.waitForText(/^Offer,/);
  await device.overwriteFile('Offer.docx.asc', 'Letter.docx.asc');
  await app.pressButtons(/^Offer,/);
  await app.captureState('other-document-invalid', 'does not hand it to another app');

  expect(app.defects).toEqual([]);
});

test('the plain copy of a PDF', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await device.failCalls('pdfRenderer.renderPage', '"pageIndex":2');
  await device.holdCalls('pdfRenderer.renderPage', '"pageIndex":3');
  await app.pressButtons(/^Tax 2026,/, 'Select', /^Tax return,/, 'More', 'Decrypt');
  await app.pressButtons(/^Tax return\.pdf/);
  await page.getByTestId('viewer-page').first().waitFor();
  await app.captureState('plain-copy', 'Page 1 of 4');
  await app.pressButtons('Next page', 'Next page');
  await app.captureState('plain-copy-page-failure', 'This page did not open');
  await app.pressButtons('Next page');
  await app.captureState('plain-copy-page-loading', 'Page 4 of 4');

  expect(app.defects).toEqual([]);
});

test('plain copies that need another app', async ({ app, page, openScenario }) => {
  const pdf = await createFormPdf();
  await openScenario('empty');
  await copyInFile(app, page, 'Claim.pdf', await pdf.save({ useObjectStreams: false }));
  pdf.encrypt({ userPassword: 'test' });
  await copyInFile(app, page, 'Payslip.pdf', await pdf.save());
  await copyInFile(app, page, 'Letter.docx', new Uint8Array(16));
  await app.pressButtons('Select', /^Claim,/, /^Payslip,/, /^Letter,/, 'More', 'Decrypt');
  await app.pressButtons(/^Claim\.pdf/);
  await page.getByTestId('viewer-page').waitFor();
  await app.captureState('plain-copy-form', 'Form entries may be missing');
  await app.pressButtons('Back', /^Payslip\.pdf/);
  await app.captureState('plain-copy-password', 'This PDF has a password');
  await app.pressButtons('Back', /^Letter\.docx/);
  await app.captureState('plain-copy-other-document', 'cannot show this file');

  expect(app.defects).toEqual([]);
});
