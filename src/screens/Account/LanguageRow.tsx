import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SettingsRow, useSheet } from '../../components/ui';
import { LOCALES, useLocale, type Locale } from '../../libs/i18n';
import { useAppDispatch } from '../../store/hooks';
import { changeLocale } from '../../store/session.thunks';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'language' });
  const dispatch = useAppDispatch();
  const { locale } = useLocale();
  const sheet = useSheet();

  function selectLocale(selectedLocale: Locale): void {
    if (selectedLocale !== locale) {
      void dispatch(changeLocale(selectedLocale));
    }
  }

  return (
    <>
      <SettingsRow
        icon="web"
        label={t('title')}
        value={t(locale)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={LOCALES.map(value => ({
          value,
          label: t(value),
          code: value.toUpperCase(),
          description: value === locale ? undefined : t('restartHint'),
        }))}
        value={locale}
        onChange={selectLocale}
      />
    </>
  );
}
