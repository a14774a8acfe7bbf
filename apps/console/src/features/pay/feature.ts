import PaymentsIcon from '@mui/icons-material/PaymentsOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { IncidentsPage } from './incidents-page.tsx';

export const payFeature: ConsoleFeature = {
  pages: [
    {
      path: '/payments',
      roles: ['billing'],
      component: IncidentsPage,
      menu: { label: { ko: '결제 확인', en: 'Payments' }, icon: PaymentsIcon },
    },
  ],
};
