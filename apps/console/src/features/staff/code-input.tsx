import { required, TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { credentialMessages } from './credential-messages.ts';

export function CodeInput() {
  const t = useMessages(credentialMessages);
  return (
    <TextInput
      source="code"
      label={t.code}
      helperText={t.codeHint}
      autoComplete="one-time-code"
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      validate={required()}
    />
  );
}
