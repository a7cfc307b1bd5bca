import { hasTerm, type Term } from '../vocabulary/findTerms';
import type { TermKind } from '../vocabulary/vocabulary';

/** The roles that one term decides. If a label has several of them, the earliest applies. */
const ROLES_BY_PRIORITY = [
  'tipSuggestion',
  'otherFigure',
  'change',
  'withholding',
  'subtotal',
  'finalTotal',
  'discount',
  'rounding',
  'tip',
  'net',
  'vat',
  'surcharge',
  'payment',
  'total',
  'amount',
] as const;

/** What an amount means. An `item` has no label from the vocabulary. */
export type AmountRole = (typeof ROLES_BY_PRIORITY)[number] | 'item';

/** The roles that a more specific kind of term also gives. */
const SPECIFIC_KINDS_BY_ROLE: Partial<Record<AmountRole, TermKind>> = {
  change: 'cashWithdrawal',
  payment: 'deposit',
};

/** True for "Total incl. VAT" and "Total with tip", and false for "incl. VAT" and "VAT in total". */
function isInclusiveTotal(label: readonly Term[]): boolean {
  const firstTerm = label.filter(({ start }) => start === label[0]?.start);
  return hasTerm(firstTerm, 'total', 'amount') && hasTerm(label, 'included');
}

function isBeforeAdjustment(label: readonly Term[]): boolean {
  return hasTerm(label, 'excluded') && hasTerm(label, 'vat', 'discount', 'tip', 'withholding');
}

/** "Net total" is before VAT on an invoice, but after discounts and rounding on some tills. */
function isNetTotal(label: readonly Term[]): boolean {
  return hasTerm(label, 'net') && hasTerm(label, 'total', 'finalTotal');
}

export function classifyLabel(label: readonly Term[]): AmountRole {
  if (label.length === 0) return 'item';
  if (isBeforeAdjustment(label) || isNetTotal(label)) return 'subtotal';
  if (isInclusiveTotal(label)) return hasTerm(label, 'finalTotal') ? 'finalTotal' : 'total';
  return (
    ROLES_BY_PRIORITY.find((role) => hasTerm(label, role, SPECIFIC_KINDS_BY_ROLE[role] ?? role)) ??
    'item'
  );
}

export function isTotalRole(role: AmountRole): boolean {
  return role === 'finalTotal' || role === 'total';
}
