import { regionNames } from '@city-gas/rules/regions';
import { visitSlotNames, visitStateNames, visitTypeNames } from '@city-gas/rules/visits';
import { createRowSource, type Exporter } from './exporter.ts';

export const visitExporter: Exporter = {
  headers: {
    id: '예약번호',
    date: '방문일',
    slot: '시간대',
    region: '지역',
    type: '방문구분',
    state: '상태',
    customerNo: '고객번호',
    contactName: '신청인',
    contactPhone: '연락처',
    address: '주소',
    note: '요청사항',
    technicianName: '기사',
    technicianStaffNo: '사번',
    handoverReading: '인계지침',
  },
  codeNames: {
    slot: visitSlotNames,
    region: regionNames,
    type: visitTypeNames,
    state: visitStateNames,
  },

  listSources(db, { from, to }) {
    const visits = db
      .selectFrom('visits')
      .leftJoin('contracts', 'contracts.id', 'visits.contractId')
      .leftJoin('users', 'users.id', 'visits.userId')
      .select(['visits.id', 'date', 'slot', 'visits.region', 'type', 'state', 'customerNo'])
      .select([
        'users.name as contactName',
        'users.phone as contactPhone',
        'visits.address',
        'note',
      ])
      .select(['technicianName', 'technicianStaffNo', 'handoverReading'])
      .where((builder) => builder.between('date', from, to));
    return [createRowSource(visits, ['date', 'slot', 'visits.id'])];
  },
};
