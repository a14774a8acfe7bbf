import { MenuItem } from '@mui/material';
import { useLogout, useNotify, UserMenu, useUserMenu } from 'react-admin';
import { Link } from 'react-router-dom';
import { useMessages } from '../i18n/messages.ts';
import { messages } from './messages.ts';

function ChangePasswordItem(props: object) {
  const t = useMessages(messages);
  const userMenu = useUserMenu();
  return (
    <MenuItem {...props} component={Link} to="/password" onClick={userMenu?.onClose}>
      {t.changePassword}
    </MenuItem>
  );
}

export function AccountMenu() {
  const t = useMessages(messages);
  const logout = useLogout();
  const notify = useNotify();
  const signOut = () =>
    logout({}, '/login', false).catch(() => notify('errors.serviceUnavailable', { type: 'error' }));

  return (
    <UserMenu>
      <ChangePasswordItem />
      <MenuItem onClick={signOut}>{t.signOut}</MenuItem>
    </UserMenu>
  );
}
