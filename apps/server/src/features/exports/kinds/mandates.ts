import { buildRangeCondition, createRowSource, type Exporter } from './exporter.ts';

export const mandateExporter: Exporter = {
  headers: {
    id: '신청번호',
    customerNo: '고객번호',
    contractStartsOn: '계약시작일',
    state: '상태',
    bank: '은행코드',
    accountNo: '계좌번호',
    holderName: '예금주',
    birthDate: '생년월일',
    applicantName: '신청인',
    termsVersion: '동의약관 버전',
    requestedAt: '동의일시',
    updatedAt: '변경일시',
  },
  codeNames: {
    state: {
      applied: { ko: '신청' },
      active: { ko: '이용 중' },
      rejected: { ko: '반려' },
      cancelled: { ko: '해지' },
    },
  },

  listSources(db, range) {
    const mandates = db
      .selectFrom('autoDebits')
      .innerJoin('contracts', 'contracts.id', 'autoDebits.contractId')
      .innerJoin('terms', 'terms.id', 'autoDebits.termsId')
      .select(['autoDebits.id', 'customerNo', 'startsOn as contractStartsOn', 'state', 'bank'])
      .select(['accountNoEncrypted as accountNo', 'holderName', 'birthDateEncrypted as birthDate'])
      .select(['applicantName', 'terms.version as termsVersion', 'requestedAt', 'updatedAt'])
      .where(buildRangeCondition('updatedAt', range));
    return [createRowSource(mandates, ['updatedAt', 'autoDebits.id'])];
  },
};
