import CrisisAlertIcon from '@mui/icons-material/CrisisAlertOutlined';
import PhoneInTalkIcon from '@mui/icons-material/PhoneInTalkOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { messages } from './messages.ts';
import { OnCallPage } from './on-call-page.tsx';
import { ClosedReportsPage, ReportsPage } from './reports-page.tsx';
import { SafetyBanner } from './safety-banner.tsx';

const { ko, en } = messages;

export const reportsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/reports',
      roles: ['safety'],
      component: ReportsPage,
      menu: { label: { ko: ko.title, en: en.title }, icon: CrisisAlertIcon },
    },
    { path: '/reports/closed', roles: ['safety'], component: ClosedReportsPage },
    {
      path: '/on-call',
      roles: ['safety'],
      component: OnCallPage,
      menu: { label: { ko: ko.onCallTitle, en: en.onCallTitle }, icon: PhoneInTalkIcon },
    },
  ],
  banner: { roles: ['safety'], component: SafetyBanner },
};
