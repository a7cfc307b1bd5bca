import type { ComponentProps, ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/text/AppText';
import { selectColor } from '@/infrastructure/theme/selectColor';

import type { SearchTerm } from '../domain/parseSearchQuery';
import { splitAtMatches } from '../domain/splitAtMatches';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  terms: readonly SearchTerm[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Match key={index} variant={textProps.variant} weight={600} color="accentText">
            {segment.text}
          </Match>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const Match = styled(AppText)`
  background-color: ${selectColor('accentTint')};
`;
