import type { StaffSession } from '@city-gas/contract/features/staff';
import AccountIcon from '@mui/icons-material/AccountCircleOutlined';
import { Button, Menu, MenuItem } from '@mui/material';
import { useState } from 'react';
import { useLogout, useNotify } from 'react-admin';
import { Link } from 'react-router-dom';
import { messages as staffMessages } from '../features/staff/messages.ts';
import { useMessages } from '../i18n/messages.ts';
import { messages } from './messages.ts';

export function AccountMenu({ session }: { session: StaffSession }) {
  const t = useMessages(messages);
  const roleNames = useMessages(staffMessages).roles;
  const logout = useLogout();
  const notify = useNotify();
  const [anchor, setAnchor] = useState<HTMLElement>();
  const closeMenu = () => setAnchor(undefined);
  const signOut = () =>
    logout({}, '/login', false).catch(() => notify('errors.serviceUnavailable', { type: 'error' }));

  return (
    <>
      <Button
        color="inherit"
        aria-haspopup="menu"
        startIcon={<AccountIcon />}
        onClick={(event) => setAnchor(event.currentTarget)}
      >
        {session.name} · {roleNames[session.role]}
      </Button>
      <Menu anchorEl={anchor} open={anchor !== undefined} onClose={closeMenu} onClick={closeMenu}>
        <MenuItem component={Link} to="/password">
          {t.changePassword}
        </MenuItem>
        <MenuItem onClick={signOut}>{t.signOut}</MenuItem>
      </Menu>
    </>
  );
}
