import type { Region } from '@city-gas/rules/regions';

export interface SampleHousehold {
  customerNo: string;
  payerName: string;
  region: Region;
  street: string;
  /** When the meter was last read. The latest bill is due 22 days after that. */
  lastReadDaysAgo: number;
  unpaidBillCount: number;
}

type Row = [
  customerNo: string,
  payerName: string,
  region: Region,
  street: string,
  lastReadDaysAgo: number,
  unpaidBillCount: number,
];

function createHousehold(
  ...[customerNo, payerName, region, street, lastReadDaysAgo, unpaidBillCount]: Row
): SampleHousehold {
  return { customerNo, payerName, region, street, lastReadDaysAgo, unpaidBillCount };
}

export const sampleHouseholds = {
  overdue: createHousehold(
    '2000000001',
    '박순자',
    'gwangju',
    '서구 온누리로 12, 101동 1203호',
    5,
    2,
  ),
  reading: createHousehold('2000000002', '이정호', 'naju', '나주시 배꽃길 45', 28, 0),
  visit: createHousehold('2000000003', '최은희', 'hwasun', '화순군 고인돌길 8, 302호', 10, 0),
  dueSoon: createHousehold('2000000004', '정만수', 'jangseong', '장성군 편백로 77', 18, 1),
  request: createHousehold('2000000005', '강미경', 'damyang', '담양군 대숲길 21', 12, 0),
  current: createHousehold(
    '2000000006',
    '김민준',
    'gwangju',
    '북구 무등빛로 230, 205동 801호',
    6,
    1,
  ),
  credit: createHousehold('2000000007', '윤복순', 'yeonggwang', '영광군 노을해안로 5', 14, 0),
  website: createHousehold('2000000008', '한상철', 'haenam', '해남군 땅끝바람길 102', 8, 1),
  queues: createHousehold('2000000009', '오세영', 'gwangju', '남구 푸른길로 61, 3층', 27, 0),
  unlinkedTwoBills: createHousehold(
    '2000000010',
    '홍길동',
    'gwangju',
    '동구 은행나무길 3, 501호',
    5,
    2,
  ),
  unlinkedOneBill: createHousehold('2000000011', '김영희', 'hampyeong', '함평군 나비들길 19', 7, 1),
  unlinkedReading: createHousehold('2000000012', '이철수', 'jangheung', '장흥군 물빛로 34', 28, 0),
};

export const SAMPLE_PASSWORD = 'onnuri-sample';

interface SampleAccount {
  loginId: string;
  source: 'app' | 'website';
  /** The first is the default number, and its payer is the account's holder. */
  households: [SampleHousehold, ...SampleHousehold[]];
  description: string;
}

const { overdue, reading, visit, dueSoon, request, current, credit, website, queues } =
  sampleHouseholds;

const accounts: SampleAccount[] = [
  { loginId: 'overdue', source: 'app', households: [overdue], description: 'An overdue bill' },
  { loginId: 'reading', source: 'app', households: [reading], description: 'A reading window' },
  { loginId: 'visit', source: 'app', households: [visit], description: 'A visit in two days' },
  { loginId: 'duesoon', source: 'app', households: [dueSoon], description: 'A bill due soon' },
  { loginId: 'request', source: 'app', households: [request], description: 'A request update' },
  {
    loginId: 'family',
    source: 'app',
    households: [current, overdue],
    description: "The current bill, and his mother's number",
  },
  { loginId: 'credit', source: 'app', households: [credit], description: 'An overpayment' },
  { loginId: 'website', source: 'website', households: [website], description: 'A website ID' },
  { loginId: 'waiting', source: 'app', households: [queues], description: 'Items awaiting staff' },
];

export const sampleAccounts = accounts.map((account, index) => ({
  ...account,
  name: account.households[0].payerName,
  phone: `0100000${2001 + index}`,
}));
