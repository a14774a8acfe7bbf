import DescriptionIcon from '@mui/icons-material/DescriptionOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { messages } from './messages.ts';
import { RequestPage } from './request-page.tsx';
import { RequestsPage } from './requests-page.tsx';

export const requestsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/requests',
      roles: ['billing'],
      component: RequestsPage,
      menu: { label: { ko: messages.ko.title, en: messages.en.title }, icon: DescriptionIcon },
    },
    { path: '/requests/:id', roles: ['billing'], component: RequestPage },
  ],
  errors: {
    creditExceeded: {
      ko: '과오납 잔액이 신청 금액보다 적습니다. 빠진 수납 내역을 먼저 올리거나 신청을 반려해 주세요.',
      en: 'The credit is less than the claim. Import the missing receipt first, or reject the claim.',
    },
  },
};
