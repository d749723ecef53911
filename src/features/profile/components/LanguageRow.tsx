import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Language } from '@/api/generated';
import { LANGUAGE_NAMES, switchLanguage } from '@/features/auth/language';
import { getLanguage } from '@/lib/i18n';
import { ListRow, OptionSheet } from '@/shared/components';

const OPTIONS = Object.values(Language).map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.language')}
          options={OPTIONS}
          value={getLanguage()}
          onSelect={(language) => void switchLanguage(language)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
