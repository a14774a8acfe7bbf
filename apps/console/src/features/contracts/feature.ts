import ScheduleIcon from '@mui/icons-material/EditCalendarOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { ContractsPage } from './contracts-page.tsx';
import { messages } from './messages.ts';

export const contractsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/contracts',
      roles: ['billing', 'dispatch'],
      component: ContractsPage,
      menu: { label: { ko: messages.ko.title, en: messages.en.title }, icon: ScheduleIcon },
    },
  ],
  errors: {
    contractOverlaps: {
      ko: '이 고객번호에 아직 끝나지 않은 다른 계약이 있습니다.',
      en: 'This customer number has another contract that has not ended.',
    },
    contractEndsBeforeStart: {
      ko: '계약 시작일보다 먼저 종료할 수 없습니다.',
      en: 'A contract cannot end before it starts.',
    },
    scheduleChangeEmpty: {
      ko: '검침 기간이나 안전점검 기한을 입력해 주세요.',
      en: 'Enter a reading window or an inspection date.',
    },
    readingScheduleInvalid: {
      ko: '다음 달로 넘어가는 검침 기간은 27일까지 끝나야 합니다.',
      en: 'A reading window that runs into the next month must close by the 27th.',
    },
  },
};
