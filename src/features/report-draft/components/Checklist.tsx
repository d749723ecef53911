import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, tones } from '@/lib/theme';
import { Column, Icon, Row, Text, Touchable } from '@/shared/components';

import { countAnswers, type ReportDraft } from '../draft';
import { updateDraft } from '../draftStore';
import { PartError } from './PartError';

const ANSWERS = [
  { isOk: true, name: 'ok', icon: 'checkmark', tone: tones.success },
  { isOk: false, name: 'notOk', icon: 'warning-outline', tone: tones.warning },
] as const;

interface ChecklistRowProps {
  item: string;
  answer: boolean | undefined;
  isInvalid: boolean;
  onAnswer: (isOk: boolean) => void;
}

function ChecklistRow({ item, answer, isInvalid, onAnswer }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" role="radiogroup" aria-label={item}>
      <Text fill>{item}</Text>
      {ANSWERS.map(({ isOk, name, icon, tone }) => {
        const isSelected = answer === isOk;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`jobs.report.${name}`, { item })}
            aria-checked={isSelected}
            onPress={() => onAnswer(isOk)}
            style={[
              styles.answer,
              isInvalid && styles.invalid,
              isSelected && { backgroundColor: tone.fill, borderColor: tone.text },
            ]}
          >
            <Icon name={icon} color={isSelected ? tone.text : colors.textMuted} />
          </Touchable>
        );
      })}
    </Row>
  );
}

export function Checklist(props: { draft: ReportDraft; error: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { draft } = props;
  const items = draft.job.checklistItems;
  const saveAnswer = (index: number, isOk: boolean): void =>
    void updateDraft(draft.job, ({ answers }) => ({ answers: { ...answers, [index]: isOk } }));

  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" variant="bodyStrong" fill>
          {t('jobs.report.checklist')}
        </Text>
        <Text variant="detail" color="textMuted">
          {t('jobs.report.answered', { answered: countAnswers(draft), total: items.length })}
        </Text>
      </Row>
      <PartError message={props.error} />
      {items.map((item, index) => (
        <ChecklistRow
          key={index}
          item={item}
          answer={draft.answers[index]}
          isInvalid={Boolean(props.error) && draft.answers[index] === undefined}
          onAnswer={(isOk) => saveAnswer(index, isOk)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.disabled,
    backgroundColor: colors.disabled,
  },
  invalid: { borderColor: colors.error },
});
