import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Row, Text, Touchable } from '@/shared/components';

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
      <Touchable key={question} onPress={() => onSelect(question)} style={styles.chip}>
        <Text variant="detailStrong" color="textSecondary">
          {question}
        </Text>
      </Touchable>
    ));

  if (askedQuestions.length === 0) {
    return (
      <Row wrap gap="sm" justify="center">
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
