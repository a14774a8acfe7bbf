import { Box } from '@mui/material';
import { PasswordInput, required } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { ApiForm } from '../../ui/api-form.tsx';
import { Page } from '../../ui/page.tsx';
import { credentialMessages } from './credential-messages.ts';
import { NewPasswordInputs } from './new-password-inputs.tsx';

export function PasswordPage() {
  const t = useMessages(credentialMessages);
  const navigate = useNavigate();
  return (
    <Page title={t.changePassword} description={t.changePasswordHint}>
      <Box sx={{ maxWidth: 420 }}>
        <ApiForm
          endpoint="PUT /office/password"
          defaultValues={{ currentPassword: '', newPassword: '', repeatedPassword: '' }}
          buildRequest={({ currentPassword, newPassword }) => ({
            body: { currentPassword, newPassword },
          })}
          submitLabel={t.changePassword}
          successMessage={t.passwordChanged}
          onSuccess={() => navigate('/')}
        >
          <PasswordInput
            source="currentPassword"
            label={t.currentPassword}
            autoComplete="current-password"
            validate={required()}
          />
          <NewPasswordInputs />
        </ApiForm>
      </Box>
    </Page>
  );
}
