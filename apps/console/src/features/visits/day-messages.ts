import { defineMessages } from '../../i18n/messages.ts';

export const dayMessages = defineMessages({
  ko: {
    sheetTitle: '방문 일정표',
    print: '인쇄',
    date: '날짜',
    state: '상태',
    actions: '처리',
    empty: '이날 남은 방문이 없습니다.',
    unassigned: '기사 미배정',
    result: '지침 · 확인 서명',
    capacityTitle: '정원과 휴무',
    capacityDescription: '평소 정원과 쉬는 요일은 고객센터 메뉴에서 정합니다.',
    firstDate: '시작일',
    slotLoad: { am: '오전 (예약 / 정원)', pm: '오후 (예약 / 정원)' },
    closed: '휴무',
    overridden: '정원 조정',
    overbooked: '정원 초과',
    setCapacity: '정원 변경',
    close: '휴무 지정',
    closeDescription: (count: number) =>
      count === 0
        ? '이날은 예약을 받지 않습니다.'
        : `예약 ${count}건은 그대로 남습니다. 이어서 하나씩 옮기거나 취소할 수 있습니다.`,
    restore: '평소대로',
    save: '저장',
    saved: '저장했습니다.',
    affectedTitle: (date: string) => `${date}에 영향을 받는 예약`,
    affectedDescription:
      '고객에게 연락해 일정을 바꾸거나 취소해 주세요. 그 전까지 예약은 유지됩니다.',
    affectedEmpty: '남은 예약이 없습니다.',
    dismiss: '닫기',
  },
  en: {
    sheetTitle: 'Day sheet',
    print: 'Print',
    date: 'Date',
    state: 'State',
    actions: 'Actions',
    empty: 'This day has no open visits.',
    unassigned: 'No technician yet',
    result: 'Reading and signature',
    capacityTitle: 'Capacity and closed days',
    capacityDescription: 'The usual capacity and weekdays are set under Service centres.',
    firstDate: 'From',
    slotLoad: { am: 'Morning (booked / capacity)', pm: 'Afternoon (booked / capacity)' },
    closed: 'Closed',
    overridden: 'Adjusted',
    overbooked: 'Over capacity',
    setCapacity: 'Set capacity',
    close: 'Close day',
    closeDescription: (count) =>
      count === 0
        ? 'The day will take no bookings.'
        : `Its bookings (${count}) are kept. Next you can reschedule or cancel each one.`,
    restore: 'Restore',
    save: 'Save',
    saved: 'Saved.',
    affectedTitle: (date) => `Bookings affected on ${date}`,
    affectedDescription:
      'Call each customer to reschedule or cancel. Until then their booking stands.',
    affectedEmpty: 'No bookings are left.',
    dismiss: 'Close',
  },
});
