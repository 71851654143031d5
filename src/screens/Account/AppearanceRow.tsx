import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SettingsRow, useSheet } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceChanged } from '../../store/preferences.slice';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'appearance' });
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const sheet = useSheet();

  return (
    <>
      <SettingsRow
        icon="circle-half-full"
        label={t('title')}
        value={t(appearance)}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={APPEARANCES.map(option => ({
          ...option,
          label: t(option.value),
        }))}
        value={appearance}
        onChange={value => dispatch(appearanceChanged(value))}
      />
    </>
  );
}
