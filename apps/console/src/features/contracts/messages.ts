import { defineMessages } from '../../i18n/messages.ts';

export const messages = defineMessages({
  ko: {
    title: '계약과 일정',
    description:
      '자가검침 기간과 안전점검일을 정합니다. 계약은 자료 올리기나 전입 방문 완료로 등록됩니다.',
    empty: '계약이 없습니다. 고객번호를 확인하거나 계약 자료를 올리세요.',
    customerNo: '고객번호',
    region: '지역',
    address: '주소',
    term: '계약 기간',
    readingWindow: '자가검침 기간',
    readingDays: (startDay: number, endDay: number) =>
      `매월 ${startDay}일 ~ ${endDay < startDay ? '다음 달 ' : ''}${endDay}일`,
    startDay: '검침 시작일 (1~31)',
    endDay: '검침 종료일 (1~31)',
    inspectionDueOn: '안전점검일',
    schedule: '일정',
    edit: '변경',
    editTitle: (customerNo: string) => `${customerNo} 일정 변경`,
    editHint: '비워 두면 해당 일정을 지웁니다.',
    save: '저장',
    saved: '일정을 저장했습니다.',
    editArea: '지역 일정 일괄 변경',
    areaHint:
      '조건에 맞는 계약의 일정을 모두 덮어씁니다. 비워 둔 일정과 종료된 계약은 그대로 둡니다.',
    addressContains: '주소에 포함된 말 (선택)',
    addressHint: '예: 서구, 치평동, 온누리아파트',
    areaSaved: (contractCount: string) => `계약 ${contractCount}건의 일정을 저장했습니다.`,
  },
  en: {
    title: 'Contracts',
    description:
      'Set reading windows and inspection dates. Contracts come from imports and completed move-ins.',
    empty: 'No contracts. Check the customer number, or import contracts.',
    customerNo: 'Customer number',
    region: 'Area',
    address: 'Address',
    term: 'Term',
    readingWindow: 'Reading window',
    readingDays: (startDay, endDay) =>
      `Day ${startDay} to ${endDay}${endDay < startDay ? ' of the next month' : ''}`,
    startDay: 'Window opens (1–31)',
    endDay: 'Window closes (1–31)',
    inspectionDueOn: 'Inspection date',
    schedule: 'Schedule',
    edit: 'Change',
    editTitle: (customerNo) => `Change the schedule of ${customerNo}`,
    editHint: 'An empty field clears that date.',
    save: 'Save',
    saved: 'The schedule was saved.',
    editArea: 'Schedule an area',
    areaHint:
      'This overwrites the schedule of every matching contract. Empty fields and ended contracts stay as they are.',
    addressContains: 'Address contains (optional)',
    addressHint: 'A district, street or building, as the addresses spell it',
    areaSaved: (contractCount) => `Contracts scheduled: ${contractCount}`,
  },
});
