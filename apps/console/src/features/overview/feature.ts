import { staffRoles } from '@city-gas/rules/staff';
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { OverviewPage } from './overview-page.tsx';

export const overviewFeature: ConsoleFeature = {
  pages: [
    {
      path: '/',
      roles: staffRoles,
      component: OverviewPage,
      menu: { label: { ko: '오늘의 업무', en: 'Overview' }, icon: DashboardIcon },
    },
  ],
};
