import HolidayIcon from '@mui/icons-material/EventBusyOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { HolidaysPage } from './holidays-page.tsx';
import { RunningOutBanner } from './running-out-banner.tsx';

export const holidaysFeature: ConsoleFeature = {
  pages: [
    {
      path: '/holidays',
      roles: ['billing', 'dispatch'],
      component: HolidaysPage,
      menu: { label: { ko: '공휴일', en: 'Holidays' }, icon: HolidayIcon },
    },
  ],
  banner: { roles: ['billing', 'dispatch'], component: RunningOutBanner },
};
