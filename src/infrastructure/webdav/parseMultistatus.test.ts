import { parseMultistatus, type WebDavResource } from './parseMultistatus';

function parseResponse(responseXml: string): WebDavResource[] {
  const xml = `<?xml version="1.0"?>
    <D:multistatus xmlns:D="DAV:">
      <D:response xmlns:lp1="DAV:">${responseXml}</D:response>
    </D:multistatus>`;
  return parseMultistatus(new TextEncoder().encode(xml));
}

function createPropstat(status: string, propertyXml: string): string {
  return `<D:propstat><D:prop>${propertyXml}</D:prop><D:status>HTTP/1.1 ${status}</D:status></D:propstat>`;
}

const SIZE_PROPSTAT = createPropstat('200 OK', '<lp1:getcontentlength>42</lp1:getcontentlength>');

it.each(['/dav/a.json', 'https://proxy.example.com/other/a.json'])(
  'takes the name from the last segment of %s',
  (href) => {
    const resources = parseResponse(`<D:href>${href}</D:href>${SIZE_PROPSTAT}`);

    expect(resources).toEqual([{ name: 'a.json', byteCount: 42 }]);
  },
);

it('finds a directory whose size property is reported as missing', () => {
  const resources = parseResponse(`<D:href>/dav/1/</D:href>
    ${createPropstat('404 Not Found', '<D:getcontentlength/>')}
    ${createPropstat('200 OK', '<D:resourcetype><D:collection/></D:resourcetype>')}`);

  expect(resources).toEqual([{ name: '1', byteCount: 0 }]);
});

it.each([createPropstat('404 Not Found', ''), '<D:status>HTTP/1.1 404 Not Found</D:status>'])(
  'omits a resource that is reported as missing inside the multistatus',
  (statusXml) => {
    expect(parseResponse(`<D:href>/dav/a.json</D:href>${statusXml}`)).toEqual([]);
  },
);
