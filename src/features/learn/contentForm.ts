import { z } from 'zod/v3';

import { ContentType, type AdminContentResponse, type ContentFields } from '@/api/generated';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  getRequiredError,
} from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 4000;
const MAX_URL_LENGTH = 2000;

export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s/]\S*$/i.test(text.trim());
}

const fieldsSchema = z.object({
  type: z.nativeEnum(ContentType),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  titleHi: createOptionalTextSchema(MAX_TITLE_LENGTH),
  body: createOptionalTextSchema(MAX_BODY_LENGTH),
  bodyHi: createOptionalTextSchema(MAX_BODY_LENGTH),
  thumbnailId: z.nullable(z.string()),
  videoId: z.nullable(z.string()),
  videoUrl: createOptionalTextSchema(MAX_URL_LENGTH),
});

export type ContentFormValues = z.infer<typeof fieldsSchema>;

export const contentSchema = fieldsSchema
  .refine(
    ({ type, body }) => type === 'reel' || body !== '',
    () => ({ ...getRequiredError(), path: ['body'] }),
  )
  .refine(
    ({ type, videoId, videoUrl }) => type !== 'reel' || videoId !== null || isHttpsUrl(videoUrl),
    () => ({ message: i18n.t('learn.editor.videoRequired'), path: ['videoUrl'] }),
  );

export function toFormValues(content: AdminContentResponse | undefined): ContentFormValues {
  return {
    type: content?.type ?? 'tip',
    title: content?.title ?? '',
    titleHi: content?.titleHi ?? '',
    body: content?.body ?? '',
    bodyHi: content?.bodyHi ?? '',
    thumbnailId: content?.thumbnailId ?? null,
    videoId: content?.videoId ?? null,
    videoUrl: content?.videoUrl ?? '',
  };
}

/** Drops the video fields that the form keeps but does not show. */
export function toContentFields(values: ContentFormValues, isPublished: boolean): ContentFields {
  const isReel = values.type === 'reel';
  return {
    ...values,
    videoId: isReel ? values.videoId : null,
    videoUrl: isReel && !values.videoId ? values.videoUrl : null,
    isPublished,
  };
}
