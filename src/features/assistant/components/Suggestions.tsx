import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme';
import { ActionChip, ChipScroller, Column } from '@/shared/components';

const SUGGESTION_KEYS = ['frequency', 'rain', 'price', 'water', 'output', 'cancel'] as const;

interface SuggestionsProps {
  /** These are not suggested again. */
  askedQuestions: string[];
  onSelect: (question: string) => void;
}

/** Fills the empty chat, and shrinks to one scrolling row once a question has been asked. */
export function Suggestions({ askedQuestions, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const chips = SUGGESTION_KEYS.map((key) => t(`assistant.suggestions.${key}`))
    .filter((question) => !askedQuestions.includes(question))
    .map((question) => (
      <ActionChip key={question} label={question} onPress={() => onSelect(question)} />
    ));

  if (askedQuestions.length === 0) {
    return (
      <Column gap="sm" align="center">
        {chips}
      </Column>
    );
  }
  return (
    <View style={styles.row}>
      <ChipScroller>{chips}</ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
});
