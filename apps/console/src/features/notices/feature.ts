import CampaignIcon from '@mui/icons-material/CampaignOutlined';
import GavelIcon from '@mui/icons-material/GavelOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { NoticesPage } from './notices-page.tsx';
import { TermsDetailPage, TermsListPage } from './terms-pages.tsx';

export const noticesFeature: ConsoleFeature = {
  pages: [
    {
      path: '/notices',
      roles: ['admin'],
      component: NoticesPage,
      menu: { label: { ko: '공지사항', en: 'Notices' }, icon: CampaignIcon },
    },
    {
      path: '/terms',
      roles: ['admin'],
      component: TermsListPage,
      menu: { label: { ko: '약관', en: 'Terms' }, icon: GavelIcon },
    },
    { path: '/terms/:id', roles: ['admin'], component: TermsDetailPage },
  ],
  errors: {
    effectiveDateInPast: {
      ko: '오늘 또는 그 뒤의 날짜를 골라 주세요.',
      en: 'Choose today or a later date.',
    },
  },
};
