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
    searchTooBroad: {
      ko: '일치하는 고객이 너무 많습니다. 이름이나 고객번호를 더 입력해 주세요.',
      en: 'Too many customers match. Type more of the name or number.',
    },
    searchTermTooShort: {
      ko: '숫자는 4자리, 이름은 2자 이상 입력해 주세요.',
      en: 'Enter at least 4 digits or 2 letters.',
    },
  },
};
