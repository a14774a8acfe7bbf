import { staffRoles } from '@city-gas/rules/staff';
import SearchIcon from '@mui/icons-material/SearchOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { CustomerPage } from './customer-page.tsx';
import { SearchPage } from './search-page.tsx';

export const customersFeature: ConsoleFeature = {
  pages: [
    {
      path: '/customers',
      roles: staffRoles,
      component: SearchPage,
      menu: { label: { ko: '고객 찾기', en: 'Find a customer' }, icon: SearchIcon },
    },
    { path: '/customers/:no', roles: staffRoles, component: CustomerPage },
  ],
  errors: {
    searchTermTooShort: {
      ko: '숫자는 4자리, 이름은 2자 이상 입력해 주세요.',
      en: 'Enter at least 4 digits or 2 letters.',
    },
  },
};
