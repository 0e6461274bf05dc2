import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';

import { splitByMatches } from './splitByMatches';

/** Marks the matches of a search. It must be nested in a Text, whose style it inherits. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, query).map((part, index) =>
    part.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}

const useStyles = createStyles((colors) => ({
  match: { color: colors.warning, backgroundColor: colors.warningSoft },
}));
