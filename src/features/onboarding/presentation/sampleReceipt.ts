/** The values in the welcome illustration. */
export const SAMPLE_RECEIPT = {
  date: '2026-12-16',
  items: [
    { name: 'notebook', price: '12.90' },
    { name: 'pencils', price: '10.90' },
    { name: 'pen', price: '32.10' },
  ],
  total: '55.90',
  tax: '3.66',
} as const;
