import type { Language } from '@/api/generated';
import { saveLanguage } from '@/lib/i18n';
import { queryClient } from '@/lib/queryCache';

/** Each language is named in its own script, whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

export async function switchLanguage(language: Language): Promise<void> {
  await saveLanguage(language);
  // The server translates service names, content and notifications.
  await queryClient.invalidateQueries();
}
