import { createFolder } from '@test/factories/records';

import { stampAutomaticChange, stampUserEdit } from './syncedRecord';

it('stamps a user edit with the current time', () => {
  expect(stampUserEdit(createFolder({ updatedAt: 5000 }), 90_000).updatedAt).toBe(90_000);
});

it('stamps a user edit after the previous version when the clock is behind', () => {
  expect(stampUserEdit(createFolder({ updatedAt: 90_000 }), 5000).updatedAt).toBe(91_000);
});

it('stamps an automatic change one millisecond after the previous version', () => {
  expect(stampAutomaticChange(createFolder({ updatedAt: 5000 })).updatedAt).toBe(5001);
});
