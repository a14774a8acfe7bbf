import { defineMessages } from '../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    all: '전체',
    state: '상태',
    close: '닫기',
    backToList: '목록으로',
    retry: '다시 시도',
    loading: '불러오는 중',
    empty: '해당하는 항목이 없습니다.',
    previousPage: '이전',
    nextPage: '다음',
    pageNumber: (page: number) => `${page}쪽`,
    imageFailed: '사진을 불러오지 못했습니다.',
    minutes: (count: number) => (count < 1 ? '1분 미만' : `${count}분`),
    hours: (count: number) => `${count}시간`,
    days: (count: number) => `${count}일`,
    daysOfMonth: (startDay: number, endDay: number) =>
      `매월 ${startDay}일 ~ ${endDay < startDay ? '다음 달 ' : ''}${endDay}일`,
  },
  en: {
    all: 'All',
    state: 'State',
    close: 'Close',
    backToList: 'Back to the list',
    retry: 'Try again',
    loading: 'Loading',
    empty: 'There is nothing here.',
    previousPage: 'Previous',
    nextPage: 'Next',
    pageNumber: (page) => `Page ${page}`,
    imageFailed: 'The photo could not be loaded.',
    minutes: (count) => (count < 1 ? 'Under 1 min' : `${count} min`),
    hours: (count) => `${count} h`,
    days: (count) => (count === 1 ? '1 day' : `${count} days`),
    daysOfMonth: (startDay, endDay) =>
      `Day ${startDay} to ${endDay}${endDay < startDay ? ' of the next month' : ''}`,
  },
});
