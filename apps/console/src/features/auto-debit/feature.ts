import AccountBalanceIcon from '@mui/icons-material/AccountBalanceOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { MandatePage } from './mandate-page.tsx';
import { MandatesPage } from './mandates-page.tsx';
import { MissingResultsPage } from './missing-results-page.tsx';

export const autoDebitFeature: ConsoleFeature = {
  pages: [
    {
      path: '/auto-debits',
      roles: ['billing'],
      component: MandatesPage,
      menu: { label: { ko: '자동이체', en: 'Auto-debit' }, icon: AccountBalanceIcon },
    },
    { path: '/auto-debits/missing-results', roles: ['billing'], component: MissingResultsPage },
    { path: '/auto-debits/:id', roles: ['billing'], component: MandatePage },
  ],
};
