import { buildRangeCondition, createRowSource, type Exporter } from './exporter.ts';

export const readingExporter: Exporter = {
  headers: {
    id: '검침번호',
    customerNo: '고객번호',
    contractStartsOn: '계약시작일',
    meterNo: '계량기번호',
    value: '당월지침',
    windowStart: '검침시작일',
    windowEnd: '검침종료일',
    submittedAt: '제출일시',
    acceptedAt: '승인일시',
  },

  listSources(db, range) {
    const readings = db
      .selectFrom('readings')
      .innerJoin('contracts', 'contracts.id', 'readings.contractId')
      .select(['readings.id', 'customerNo', 'startsOn as contractStartsOn', 'readings.meterNo'])
      .select(['value', 'windowStart', 'windowEnd', 'submittedAt', 'decidedAt as acceptedAt'])
      .where('state', '=', 'accepted')
      .where(buildRangeCondition('decidedAt', range));
    return [createRowSource(readings, ['decidedAt', 'readings.id'])];
  },
};
