import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { SyncError } from '../services/syncServices';

export interface WebDavResource {
  /** The last path segment, still percent-encoded. The app's own names need no encoding. */
  name: string;
  byteCount: number;
}

const propstatSchema = z.object({
  status: z.string(),
  prop: z.object({ getcontentlength: z.coerce.number() }).catch({ getcontentlength: 0 }),
});

const multistatusSchema = z.object({
  multistatus: z.object({
    response: z.array(
      z.object({ href: z.string(), propstat: z.array(propstatSchema).default([]) }),
    ),
  }),
});

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (tagName) => tagName === 'response' || tagName === 'propstat',
});

function parseDocument(xml: string): z.infer<typeof multistatusSchema> {
  try {
    return multistatusSchema.parse(xmlParser.parse(xml));
  } catch (error) {
    throw new SyncError('notWebDav', 'The PROPFIND body is not a multistatus', { cause: error });
  }
}

/** Returns the resources that exist. Some servers report a missing one inside a 207 response. */
export function parseMultistatus(body: Uint8Array): WebDavResource[] {
  const { multistatus } = parseDocument(new TextDecoder().decode(body));

  return multistatus.response.flatMap(({ href, propstat }) => {
    const properties = propstat.find(({ status }) => status.includes(' 200'))?.prop;
    const name = href.split('/').findLast(Boolean) ?? '';
    return properties ? [{ name, byteCount: properties.getcontentlength }] : [];
  });
}
