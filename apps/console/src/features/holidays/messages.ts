import { defineMessages } from '../../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    title: '공휴일',
    description: '공휴일에는 방문 예약을 받지 않고, 납부기한은 다음 영업일로 넘어갑니다.',
    date: '날짜',
    name: '이름',
    actions: '처리',
    add: '공휴일 추가',
    rename: '이름 변경',
    save: '저장',
    saved: '공휴일을 저장했습니다.',
    remove: '삭제',
    removeTitle: (name: string) => `${name} 삭제`,
    removeDescription: '이 날짜는 다시 평소와 같이 계산됩니다.',
    removed: '공휴일을 삭제했습니다.',
    hasVisits: (date: string, count: number) =>
      `${date}에 이미 방문 ${count}건이 예약되어 있습니다.`,
    showVisits: '예약 보기',
    runningOut: '등록된 공휴일이 곧 끝납니다. 그 뒤로는 주말만 휴일로 계산합니다.',
    addNextYear: '다음 해 공휴일 추가',
  },
  en: {
    title: 'Holidays',
    description:
      'A holiday takes no visit bookings, and moves a due date to the next business day.',
    date: 'Date',
    name: 'Name',
    actions: 'Actions',
    add: 'Add a holiday',
    rename: 'Rename',
    save: 'Save',
    saved: 'The holiday is saved.',
    remove: 'Remove',
    removeTitle: (name) => `Remove ${name}`,
    removeDescription: 'The date will count as an ordinary day again.',
    removed: 'The holiday is removed.',
    hasVisits: (date, count) => `Visits already booked on ${date}: ${count}.`,
    showVisits: 'Show them',
    runningOut: 'The holiday table is running out. Beyond it, only weekends count as days off.',
    addNextYear: 'Add next year’s holidays',
  },
});
