import { Admin, CustomRoutes, localStorageStore, type Store } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider, useHasRole } from '../api/auth-provider.ts';
import { dataProvider } from '../api/data-provider.ts';
import { queryClient } from '../api/query-client.ts';
import type { ConsolePage } from '../feature.ts';
import { features } from '../features.ts';
import { SetupPage } from '../features/staff/setup-page.tsx';
import { SignInPage } from '../features/staff/sign-in-page.tsx';
import { useMessages } from '../i18n/messages.ts';
import { i18nProvider } from '../i18n/provider.ts';
import { Page } from '../ui/page.tsx';
import { ConsoleLayout } from './layout.tsx';
import { messages } from './messages.ts';
import { darkTheme, lightTheme } from './theme.ts';

// It holds only preferences, such as the language, so they are kept when a member signs out.
const preferenceStore: Store = { ...localStorageStore(), reset: () => undefined };

function GuardedPage({ page }: { page: ConsolePage }) {
  const t = useMessages(messages);
  const isAllowed = useHasRole(page.roles);
  if (isAllowed) return <page.component />;
  return <Page title={t.accessDenied} description={t.accessDeniedHint} />;
}

function NotFoundPage() {
  const t = useMessages(messages);
  return <Page title={t.notFound} description={t.notFoundHint} />;
}

export function ConsoleApp() {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={preferenceStore}
      layout={ConsoleLayout}
      catchAll={NotFoundPage}
      loginPage={SignInPage}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      disableTelemetry
      requireAuth
    >
      <CustomRoutes noLayout>
        <Route path="/setup/:setupToken" element={<SetupPage />} />
      </CustomRoutes>
      <CustomRoutes>
        {features
          .flatMap((feature) => feature.pages ?? [])
          .map((page) => (
            <Route key={page.path} path={page.path} element={<GuardedPage page={page} />} />
          ))}
      </CustomRoutes>
    </Admin>
  );
}
