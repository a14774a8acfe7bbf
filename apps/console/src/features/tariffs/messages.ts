import { defineMessages } from '../../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    title: '요금 단가',
    description:
      '앱의 요금 설명과 예상 요금에 쓰는 주택용 단가(부가세 별도)입니다. 청구 금액은 바뀌지 않습니다.',
    empty: '등록된 단가가 없습니다.',
    noCurrent: '오늘 적용되는 단가가 없어 앱에 예상 요금이 표시되지 않습니다.',
    effectiveOn: '적용 시작일',
    fields: {
      cookingRateKrwPerMj: '취사용 (원/MJ)',
      heatingRateKrwPerMj: '난방용 (원/MJ)',
      cookingBandMj: '취사 구간 (MJ)',
      baseFeeKrw: '기본요금 (원)',
      defaultCorrectionFactor: '기준 보정계수',
      defaultHeatValue: '기준 열량 (MJ/㎥)',
    },
    formDescription:
      '기준 보정계수와 기준 열량은 고객의 청구서에 그 값이 없을 때 예상 요금에만 씁니다.',
    state: '상태',
    states: { upcoming: '적용 예정', current: '적용 중', past: '종료' },
    actions: '처리',
    add: '단가 추가',
    edit: '수정',
    editTitle: '단가 수정',
    save: '저장',
    saved: '단가를 저장했습니다.',
    remove: '삭제',
    removeTitle: (date: string) => `${date} 단가 삭제`,
    removeDescription: '이전 단가가 있으면 이 기간에도 그 단가가 적용됩니다.',
    removed: '단가를 삭제했습니다.',
  },
  en: {
    title: 'Tariffs',
    description:
      'Household prices before VAT. The app explains and estimates bills with them. They never change an amount billed.',
    empty: 'There are no tariffs.',
    noCurrent: 'No tariff applies today, so the app shows no estimated amounts.',
    effectiveOn: 'Starts on',
    fields: {
      cookingRateKrwPerMj: 'Cooking (₩/MJ)',
      heatingRateKrwPerMj: 'Heating (₩/MJ)',
      cookingBandMj: 'Cooking band (MJ)',
      baseFeeKrw: 'Base fee (₩)',
      defaultCorrectionFactor: 'Default correction factor',
      defaultHeatValue: 'Default heat value (MJ/㎥)',
    },
    formDescription:
      'The two defaults serve only estimates, for customers whose bills state no such values.',
    state: 'State',
    states: { upcoming: 'Upcoming', current: 'Current', past: 'Ended' },
    actions: 'Actions',
    add: 'Add a tariff',
    edit: 'Edit',
    editTitle: 'Edit the tariff',
    save: 'Save',
    saved: 'The tariff is saved.',
    remove: 'Remove',
    removeTitle: (date) => `Remove the tariff of ${date}`,
    removeDescription: 'The tariff before it, if there is one, will cover its dates.',
    removed: 'The tariff is removed.',
  },
});
