import LinkOffIcon from '@mui/icons-material/LinkOffOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { LinkReportsPage } from './link-reports-page.tsx';

export const linksFeature: ConsoleFeature = {
  pages: [
    {
      path: '/link-reports',
      roles: ['billing'],
      component: LinkReportsPage,
      menu: { label: { ko: '연결 신고', en: 'Reported links' }, icon: LinkOffIcon },
    },
  ],
};
