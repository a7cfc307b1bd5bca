import type { Row, RowSpan } from '../layout/row';
import { getMatchSpan } from '../layout/textSpan';
import { findWords } from '../vocabulary/findWords';

export interface DomainName extends RowSpan {
  /** Without `www` and the top-level domain. */
  name: string;
  /** The joined word keys of `name`. */
  key: string;
  /** False for a mail address, whose domain may be that of a mail provider. */
  isWebsite: boolean;
}

const DOMAIN = /(?:www ?\. ?|@)([a-z][a-z-]{3,40}) ?\./i;
/** Every Russian receipt has the web address of the tax service. */
const TAX_SERVICE_DOMAIN_NAME = 'nalog';
const MAX_DOMAIN_COUNT = 8;

function findDomainName(row: Row): DomainName | null {
  const match = DOMAIN.exec(row.text);
  const name = match?.[1]?.toLowerCase();
  if (!match || !name || name === TAX_SERVICE_DOMAIN_NAME) return null;

  const key = findWords(name)
    .map((word) => word.key)
    .join('');
  return { ...getMatchSpan(match), row, name, key, isWebsite: !match[0].startsWith('@') };
}

export function findDomainNames(rows: readonly Row[]): DomainName[] {
  return rows.flatMap((row) => findDomainName(row) ?? []).slice(0, MAX_DOMAIN_COUNT);
}
