import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContentType } from '@/api/generated';
import {
  Card,
  Column,
  FormChipsField,
  FormTextField,
  SectionHeader,
  Text,
} from '@/shared/components';

import { ThumbnailField, VideoField } from './MediaFields';
import type { ContentFormValues } from '../contentForm';

export function ContentFormFields({ control }: { control: Control<ContentFormValues> }): ReactNode {
  const { t } = useTranslation();
  const isReel = useWatch({ control, name: 'type' }) === 'reel';
  const bodyStyle = isReel ? undefined : styles.articleBody;
  return (
    <>
      <Card>
        <FormChipsField
          control={control}
          name="type"
          label={t('learn.editor.type')}
          options={Object.values(ContentType).map((value) => ({
            value,
            label: t(`learn.types.${value}`),
          }))}
        />
        <FormTextField control={control} name="title" label={t('learn.editor.title')} />
        {isReel && <VideoField control={control} />}
        <FormTextField
          multiline
          control={control}
          name="body"
          label={
            isReel
              ? t('common.optional', { label: t('learn.editor.caption') })
              : t('learn.editor.body')
          }
          hint={isReel ? undefined : t('learn.editor.bodyHint')}
          style={bodyStyle}
        />
        <ThumbnailField control={control} />
      </Card>
      <Column gap="none">
        <SectionHeader title={t('common.optional', { label: t('learn.editor.hindi') })} />
        <Text variant="detail" color="textMuted">
          {t('learn.editor.hindiHint')}
        </Text>
      </Column>
      <Card>
        <FormTextField control={control} name="titleHi" label={t('learn.editor.titleHi')} />
        <FormTextField
          multiline
          control={control}
          name="bodyHi"
          label={t(isReel ? 'learn.editor.captionHi' : 'learn.editor.bodyHi')}
          style={bodyStyle}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ articleBody: { minHeight: 180 } });
