import { parseServerUrl } from './parseServerUrl';

it.each([
  ['https://nas.example.com/dav', 'https://nas.example.com/dav/'],
  [' HTTPS://NAS.example.com:5006/dav/ ', 'https://nas.example.com:5006/dav/'],
  ['nas.example.com:5006', 'https://nas.example.com:5006/'],
  ['https://nas.example.com/Belege für 2026', 'https://nas.example.com/Belege%20f%C3%BCr%202026/'],
  ['https://user:secret@nas.example.com/dav?view=1', 'https://nas.example.com/dav/'],
])('normalizes "%s"', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it.each(['192.168.1.20', '10.0.0.5', '172.31.0.1', '127.0.0.1', '[fd12::1]', 'nas.local', 'nas'])(
  'accepts http for the local host %s',
  (host) => {
    expect(parseServerUrl(`http://${host}`)).toBe(`http://${host}/`);
  },
);

it.each([
  'nas.example.com',
  '192.168.1.20.example.com',
  'nas.local@example.com',
  '172.32.0.1',
  '3405803777',
  '[2001:db8::1]',
])('refuses http for the public host %s', (host) => {
  expect(() => parseServerUrl(`http://${host}`)).toThrow(
    expect.objectContaining({ failureCause: 'insecureUrl' }),
  );
});

it.each(['', 'my nas', 'smb://nas/share'])('refuses the invalid address "%s"', (text) => {
  expect(() => parseServerUrl(text)).toThrow(
    expect.objectContaining({ failureCause: 'invalidUrl' }),
  );
});
