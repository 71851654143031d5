import { useEffect } from 'react';
import { useLocale } from '../../libs/i18n';
import {
  useGetCurrentUserQuery,
  useUpdateSettingsMutation,
} from '../api/account.api';
import { useLiveRefetch, useUserRoom } from './useRealtime';
import { useCurrentUser, useIsOnline } from './useStore';

/** Keeps the stored user current, and tells the server which language to email in. */
export function useUserSync(): void {
  const serverLocale = useCurrentUser().locale;
  const { locale } = useLocale();
  const isOnline = useIsOnline();
  const [updateSettings] = useUpdateSettingsMutation();

  useLiveRefetch(useGetCurrentUserQuery(), useUserRoom(), ['agency.status']);

  useEffect(() => {
    if (isOnline && serverLocale !== locale) {
      void updateSettings({ locale });
    }
  }, [isOnline, locale, serverLocale, updateSettings]);
}
