import type { ResponseOf } from '@city-gas/contract/types';
import { Stack, Typography } from '@mui/material';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import { useNavigate, useParams } from 'react-router-dom';
import { callApi } from '../../api/client.ts';
import { useMessages } from '../../i18n/messages.ts';
import { ApiForm } from '../../ui/api-form.tsx';
import { PageLink, SecondaryText } from '../../ui/fields.tsx';
import { Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { CodeInput } from './code-input.tsx';
import { credentialMessages } from './credential-messages.ts';
import { NewPasswordInputs } from './new-password-inputs.tsx';
import { SignedOutLayout } from './signed-out-layout.tsx';

function TotpKey({ totpKey, totpUri }: ResponseOf<'POST /office/setup/start'>) {
  const t = useMessages(credentialMessages);
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 2 }}>
      <QRCodeSVG
        value={totpUri}
        title={t.qrCode}
        size={184}
        marginSize={4}
        style={{ flex: 'none' }}
      />
      <div>
        <SecondaryText>{t.totpKey}</SecondaryText>
        <Typography component="code" sx={{ fontFamily: 'monospace' }}>
          {totpKey.match(/.{1,4}/g)?.join(' ')}
        </Typography>
      </div>
    </Stack>
  );
}

export function SetupPage() {
  const t = useMessages(credentialMessages);
  const { setupToken = '' } = useParams();
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['setup', setupToken],
    queryFn: () => callApi('POST /office/setup/start', { body: { setupToken } }),
    staleTime: 'static',
  });

  function openOverview() {
    // The cache may hold another member's session, or a failed `checkAuth`.
    queryClient.removeQueries();
    void navigate('/', { replace: true });
  }

  return (
    <SignedOutLayout
      title={t.setupTitle}
      description={query.data && t.setupGreeting(query.data.name, query.data.loginId)}
    >
      <QueryView query={query}>
        {(enrolment) => (
          <ApiForm
            endpoint="POST /office/setup/complete"
            defaultValues={{ newPassword: '', repeatedPassword: '', code: '' }}
            buildRequest={({ newPassword, code }) => ({ body: { setupToken, newPassword, code } })}
            submitLabel={t.completeSetup}
            onSuccess={openOverview}
          >
            <Section title={t.choosePassword}>
              <NewPasswordInputs />
            </Section>
            <Section title={t.enrolAuthenticator} description={t.enrolHint}>
              <TotpKey {...enrolment} />
              <CodeInput />
            </Section>
          </ApiForm>
        )}
      </QueryView>
      {query.isError && <PageLink to="/login">{t.goToSignIn}</PageLink>}
    </SignedOutLayout>
  );
}
