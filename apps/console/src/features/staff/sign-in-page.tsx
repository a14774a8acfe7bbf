import { Alert, Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, required, TextInput, useLogin } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { useErrorTranslator } from '../../i18n/errors.ts';
import { useMessages } from '../../i18n/messages.ts';
import { CodeInput } from './code-input.tsx';
import { credentialMessages } from './credential-messages.ts';
import { SignedOutLayout } from './signed-out-layout.tsx';

export function SignInPage() {
  const t = useMessages(credentialMessages);
  const translateError = useErrorTranslator();
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (values: FieldValues) => login(values) });

  return (
    <SignedOutLayout title={t.signInTitle}>
      <Form
        onSubmit={(values: FieldValues) => signIn.mutate(values)}
        noValidate
        disableInvalidFormNotification
      >
        <TextInput
          source="loginId"
          label={t.loginId}
          autoComplete="username"
          autoFocus
          validate={required()}
        />
        <PasswordInput
          source="password"
          label={t.password}
          autoComplete="current-password"
          validate={required()}
        />
        <CodeInput />
        {signIn.isError && (
          <Alert severity="error" sx={{ mt: 1 }}>
            {translateError(signIn.error)}
          </Alert>
        )}
        <Button
          type="submit"
          variant="contained"
          size="large"
          fullWidth
          loading={signIn.isPending}
          sx={{ mt: 2 }}
        >
          {t.signIn}
        </Button>
      </Form>
      <Typography variant="body2" color="textSecondary">
        {t.signInHelp}
      </Typography>
    </SignedOutLayout>
  );
}
