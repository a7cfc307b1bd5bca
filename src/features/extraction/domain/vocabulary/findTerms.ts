import once from 'lodash/once';

import { findWords, type Word } from './findWords';
import { VOCABULARIES } from './vocabularies';
import type { TermKind } from './vocabulary';
import type { TextSpan } from '../layout/textSpan';

export interface Term extends TextSpan {
  kind: TermKind;
}

/** A node of a trie whose edges are word keys. */
interface PhraseNode {
  kinds: Set<TermKind>;
  children: Map<string, PhraseNode>;
}

interface PhraseMatch {
  kinds: Iterable<TermKind>;
  end: number;
}

function createPhraseNode(): PhraseNode {
  return { kinds: new Set(), children: new Map() };
}

function addPhrase(root: PhraseNode, phrase: string, kind: TermKind): void {
  let node = root;
  for (const { key } of findWords(phrase)) {
    const child = node.children.get(key) ?? createPhraseNode();
    node.children.set(key, child);
    node = child;
  }
  node.kinds.add(kind);
}

/** Built on first use, so that it does not delay the launch. */
const getPhraseTrie = once((): PhraseNode => {
  const root = createPhraseNode();
  for (const [kind, phrases] of VOCABULARIES.flatMap(({ terms }) => Object.entries(terms))) {
    for (const phrase of phrases.split(',')) addPhrase(root, phrase, kind as TermKind);
  }
  return root;
});

function matchLongestPhrase(
  parent: PhraseNode,
  words: readonly Word[],
  index: number,
): PhraseMatch | null {
  const word = words[index];
  const node = word && parent.children.get(word.key);
  if (!node) return null;

  const longerMatch = matchLongestPhrase(node, words, index + 1);
  return longerMatch ?? (node.kinds.size > 0 ? { kinds: node.kinds, end: word.end } : null);
}

/** Returns one term per meaning of each phrase of the vocabularies among `words`. */
export function findTerms(words: readonly Word[]): Term[] {
  const phraseTrie = getPhraseTrie();
  const terms: Term[] = [];
  words.forEach(({ start }, index) => {
    const isInPreviousPhrase = start < (terms.at(-1)?.end ?? 0);
    const match = isInPreviousPhrase ? null : matchLongestPhrase(phraseTrie, words, index);
    if (!match) return;

    for (const kind of match.kinds) terms.push({ kind, start, end: match.end });
  });
  return terms;
}

export function hasTerm(terms: readonly Term[], ...kinds: TermKind[]): boolean {
  return terms.some(({ kind }) => kinds.includes(kind));
}
