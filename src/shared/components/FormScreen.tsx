import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { Button } from './Button';
import { BackHeader } from './Header';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  saveLabel?: string;
  savedMessage?: string;
  isSaveDisabled?: boolean;
  scrollRef?: ComponentProps<typeof Screen>['scrollRef'];
  children: ReactNode;
}

/** An editor with a Save button. It goes back after a save, and asks before discarding input. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  saveLabel,
  savedMessage,
  isSaveDisabled,
  scrollRef,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const discardGuard = useDiscardGuard(isDirty);
  const submit = createSubmitHandler(form, async (values) => {
    await onSave(values);
    showToast(savedMessage ?? t('common.saved'));
    discardGuard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={title} />}
      footer={
        <>
          <ErrorNotice error={errors.root?.message} />
          <Button
            requiresConnection
            label={saveLabel ?? t('common.save')}
            disabled={isSaveDisabled}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      {discardGuard.sheet}
    </Screen>
  );
}
