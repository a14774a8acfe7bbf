import { useEffect } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { useIsOnline } from '../../api/use-is-online';
import { useSubmit } from '../../api/use-submit';
import { useLanguage } from '../../i18n/language';
import { useIsSignedIn } from '../../session';

/** Keeps the account's language, in which the server sends messages, equal to the app's. */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  // Never stale by age, so that starting the app makes no request for it.
  const options = { enabled: useIsSignedIn(), isPersisted: true, staleTime: Infinity };
  const savedLanguage = useApiQuery('GET /me', {}, options).data?.language;
  const { submit } = useSubmit('PATCH /me');
  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) submit({ body: { language } });
  }, [isOnline, savedLanguage, language, submit]);
}
