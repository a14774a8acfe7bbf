import { staffRoles } from '@city-gas/rules/staff';
import BadgeIcon from '@mui/icons-material/BadgeOutlined';
import HistoryIcon from '@mui/icons-material/HistoryOutlined';
import KeyIcon from '@mui/icons-material/VpnKeyOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { ApiKeysPage } from './api-keys-page.tsx';
import { AuditLogPage } from './audit-log-page.tsx';
import { errors } from './errors.ts';
import { PasswordPage } from './password-page.tsx';
import { StaffPage } from './staff-page.tsx';

export const staffFeature: ConsoleFeature = {
  pages: [
    {
      path: '/staff',
      roles: ['admin'],
      component: StaffPage,
      menu: { label: { ko: '직원', en: 'Staff' }, icon: BadgeIcon },
    },
    {
      path: '/api-keys',
      roles: ['admin'],
      component: ApiKeysPage,
      menu: { label: { ko: 'API 키', en: 'API keys' }, icon: KeyIcon },
    },
    {
      path: '/audit-log',
      roles: ['admin'],
      component: AuditLogPage,
      menu: { label: { ko: '접근 기록', en: 'Audit log' }, icon: HistoryIcon },
    },
    { path: '/password', roles: staffRoles, component: PasswordPage },
  ],
  errors,
};
