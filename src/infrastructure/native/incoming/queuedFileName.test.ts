import { formatQueuedFileName, parseQueuedFileName } from './queuedFileName';

const id = '3f2b8c1e-5a47-4d09-9b6e-0c7d1a2e4f58';

it.each(['Счёт №7.pdf', 'a_share_b.jpg', ''])('restores the metadata of "%s"', (name) => {
  const fileName = formatQueuedFileName({ id, source: 'shortcut', name });

  expect(parseQueuedFileName(fileName)).toEqual({ id, source: 'shortcut', name });
});

it.each([
  ['../originals/a.pdf', '.._originals_a.pdf'],
  ['a\\b%2F\n.pdf', 'a_b_2F_.pdf'],
  ['a\ud83e.pdf', 'a_.pdf'],
])('replaces the unsafe characters in %j', (name, expectedName) => {
  expect(formatQueuedFileName({ id, source: 'share', name })).toBe(`${id}_share_${expectedName}`);
});

it('keeps a long name within the file system limit', () => {
  const fileName = formatQueuedFileName({ id, source: 'shortcut', name: '🧾'.repeat(200) });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('does not parse the name of a partial copy', () => {
  expect(parseQueuedFileName('partial')).toBeNull();
});
