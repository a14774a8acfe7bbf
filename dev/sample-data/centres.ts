import { regionNames, regions } from '@city-gas/rules/regions';
import type { Insertable } from 'kysely';
import type { DB } from '../../apps/server/src/db/schema.ts';

const citySchedule = {
  hours: '매일 09:00~18:00 (공휴일 휴무)',
  hoursEn: 'Daily 09:00–18:00, closed on public holidays',
  amCapacity: 12,
  pmCapacity: 16,
  closedWeekdays: [],
};
const countySchedule = {
  hours: '월~토 09:00~18:00 (공휴일 휴무)',
  hoursEn: 'Mon–Sat 09:00–18:00, closed on public holidays',
  amCapacity: 4,
  pmCapacity: 6,
  closedWeekdays: [0],
};

/** No Korean exchange begins with 0, so these numbers cannot be dialled. */
export const sampleCentres: Insertable<DB['centres']>[] = regions.map((region, index) => ({
  region,
  name: `${regionNames[region].ko.replace(/[시군]$/, '')} 고객센터`,
  nameEn: `${regionNames[region].en} Service Centre`,
  phone: `${region === 'gwangju' ? '062' : '061'}000${1001 + index}`,
  ...(region === 'gwangju' ? citySchedule : countySchedule),
}));
