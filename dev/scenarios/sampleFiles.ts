import type { SAMPLE_IMAGES, SAMPLE_PDFS } from '@dev/samples';
import type { TestKeys } from '@test/support/testKeys';

type SampleImageName = keyof typeof SAMPLE_IMAGES;

export interface SampleFile {
  /** Relative to the root of the default location. */
  path: string;
  content:
    | { image: SampleImageName }
    | { pdf: keyof typeof SAMPLE_PDFS }
    | { text: string }
    | { entries: SampleFile[] };
  /** The default is the owner alone. */
  recipients?: (keyof TestKeys)[];
  /** The default is the owner. */
  signer?: keyof TestKeys;
  /** True if the app has already checked the signature. */
  isVerified?: boolean;
  isFavorite?: boolean;
}

/** 64 characters. */
export const LONG_NAME = 'Household insurance claim for the water damage in the back rooms';

export const FAVORITE_DIRECTORY_NAMES = ['Tax 2026'];

/** Newest first. */
export const SAMPLE_FILES: SampleFile[] = [
  { path: 'Home policy.jpg.asc', content: { image: 'policy' }, isVerified: true },
  {
    path: 'Identity card.jpg.asc',
    content: { image: 'identityCard' },
    isVerified: true,
    isFavorite: true,
  },
  { path: 'Drill receipt.jpg.asc', content: { image: 'receipt' } },
  { path: 'Blood panel.jpg.asc', content: { image: 'labResults' }, isVerified: true },
  {
    path: 'Home policy.jpg.asc.note.txt.asc',
    content: {
      text: 'Renews on 1 January.\nAsk whether the bicycle is covered outside the house.',
    },
  },
  {
    path: 'Move 2026.zip',
    content: {
      entries: [
        { path: 'Old lease.jpg.asc', content: { image: 'lease' } },
        { path: 'Handover list.jpg.asc', content: { image: 'handwrittenNote' } },
      ],
    },
  },
  {
    path: 'Tax 2026/Tool receipt.jpg.asc',
    content: { image: 'receipt' },
    recipients: ['owner', 'accountant'],
  },
  {
    path: 'Tax 2026/Insurance premium.jpg.gpg',
    content: { image: 'policy' },
    recipients: ['owner', 'accountant'],
  },
  {
    path: 'Tax 2026/Questions.txt.asc',
    content: { text: 'Is the home office deductible?\nWhich receipts are still missing?' },
  },
  {
    path: 'Tax 2026/Accountant copy.jpg.asc',
    content: { image: 'receipt' },
    recipients: ['accountant'],
    signer: 'accountant',
  },
  {
    path: 'Tax 2026/Tax return.pdf.gpg',
    content: { pdf: 'taxReturn' },
    recipients: ['owner', 'accountant'],
    signer: 'accountant',
  },
  { path: 'Health/Lab report.jpg.asc', content: { image: 'labResults' }, isFavorite: true },
  {
    path: 'House/Lease.jpg.asc',
    content: { image: 'lease' },
    recipients: ['owner', 'lawOffice'],
    signer: 'lawOffice',
    isFavorite: true,
  },
  { path: 'House/Handwritten list.jpg.asc', content: { image: 'handwrittenNote' } },
  { path: 'Identity/Card front.jpg.asc', content: { image: 'identityCard' } },
];
