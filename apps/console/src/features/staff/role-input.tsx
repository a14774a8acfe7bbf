import { staffRoles } from '@city-gas/rules/staff';
import { RadioButtonGroupInput, required } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

export function RoleInput() {
  const t = useMessages(messages);
  const choices = staffRoles.map((role) => ({ id: role, name: t.roles[role] }));
  return (
    <RadioButtonGroupInput
      source="role"
      label={t.role}
      choices={choices}
      row={false}
      helperText={false}
      validate={required()}
    />
  );
}
