import { useState } from 'react';

/** Keeps one of `options` in the page's URL, so that a reload restores it. */
export function useQueryParameter<TValue extends string | number>(
  name: string,
  options: readonly TValue[],
  defaultValue: TValue,
): [TValue, (value: TValue) => void] {
  const [text, setText] = useState(() => new URLSearchParams(location.search).get(name));

  function saveValue(value: TValue): void {
    const url = new URL(location.href);
    url.searchParams.set(name, String(value));
    history.replaceState(null, '', url);
    setText(String(value));
  }

  return [options.find((option) => String(option) === text) ?? defaultValue, saveValue];
}
