import CapacityIcon from '@mui/icons-material/DateRangeOutlined';
import VisitIcon from '@mui/icons-material/EngineeringOutlined';
import DaySheetIcon from '@mui/icons-material/PrintOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { CapacityPage } from './capacity-page.tsx';
import { DaySheetPage } from './day-sheet-page.tsx';
import { VisitsPage } from './visits-page.tsx';

export const visitsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/visits',
      roles: ['dispatch'],
      component: VisitsPage,
      menu: { label: { ko: '방문 예약', en: 'Visits' }, icon: VisitIcon },
    },
    {
      path: '/day-sheet',
      roles: ['dispatch'],
      component: DaySheetPage,
      menu: { label: { ko: '방문 일정표', en: 'Day sheet' }, icon: DaySheetIcon },
    },
    {
      path: '/capacity',
      roles: ['dispatch'],
      component: CapacityPage,
      menu: { label: { ko: '정원과 휴무', en: 'Capacity' }, icon: CapacityIcon },
    },
  ],
  errors: {
    visitDateOutOfRange: {
      ko: '오늘부터 %{maxDays}일 안의 날짜를 골라 주세요.',
      en: 'Pick a date from today to %{maxDays} days ahead.',
    },
    dayClosed: {
      ko: '방문하지 않는 날입니다. 먼저 그날의 정원을 정해 주세요.',
      en: 'That day is closed. Give it a capacity first.',
    },
    contractNotStarted: {
      ko: '계약 시작일보다 이른 날짜입니다.',
      en: 'That date is before the contract starts.',
    },
    slotFull: {
      ko: '정원이 찼습니다. 다른 시간을 고르거나 정원을 늘려 주세요.',
      en: 'That slot is full. Pick another, or raise its capacity.',
    },
    visitInFuture: {
      ko: '방문일 전에는 완료할 수 없습니다.',
      en: 'A visit cannot be completed before its date.',
    },
  },
};
