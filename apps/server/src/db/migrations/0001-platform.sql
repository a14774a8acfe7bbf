create type region as enum (
  'gwangju', 'naju', 'hwasun', 'jangseong', 'damyang', 'yeonggwang', 'haenam', 'hampyeong', 'jangheung'
);
create type language_code as enum ('ko', 'en');

create table idempotency_keys (
  -- SHA-256 of the caller and the key.
  key_hash bytea primary key,
  -- Encrypted because a response can hold a token and a request can hold a password.
  result_encrypted bytea not null,
  created_at timestamptz not null
);
create index on idempotency_keys (created_at);

create table rate_limits (
  key_hash bytea primary key,
  attempt_count integer not null,
  resets_at timestamptz not null
);
create index on rate_limits (resets_at);

create table holidays (
  date date primary key,
  name text not null
);

-- The Korea AeroSpace Administration's almanac, as packaged by @hyunbinseo/holidays-kr 5.2027.1 (MIT).
insert into holidays (date, name) values
  ('2026-01-01', '1월 1일'),
  ('2026-02-16', '설날 전날'),
  ('2026-02-17', '설날'),
  ('2026-02-18', '설날 다음 날'),
  ('2026-03-01', '3ㆍ1절'),
  ('2026-03-02', '대체공휴일(3ㆍ1절)'),
  ('2026-05-01', '노동절'),
  ('2026-05-05', '어린이날'),
  ('2026-05-24', '부처님 오신 날'),
  ('2026-05-25', '대체공휴일(부처님 오신 날)'),
  ('2026-06-03', '전국동시지방선거'),
  ('2026-06-06', '현충일'),
  ('2026-07-17', '제헌절'),
  ('2026-08-15', '광복절'),
  ('2026-08-17', '대체공휴일(광복절)'),
  ('2026-09-24', '추석 전날'),
  ('2026-09-25', '추석'),
  ('2026-09-26', '추석 다음 날'),
  ('2026-10-03', '개천절'),
  ('2026-10-05', '대체공휴일(개천절)'),
  ('2026-10-09', '한글날'),
  ('2026-12-25', '기독탄신일'),
  ('2027-01-01', '1월 1일'),
  ('2027-02-06', '설날 전날'),
  ('2027-02-07', '설날'),
  ('2027-02-08', '설날 다음 날'),
  ('2027-02-09', '대체공휴일(설날)'),
  ('2027-03-01', '3ㆍ1절'),
  ('2027-05-01', '노동절'),
  ('2027-05-03', '대체공휴일(노동절)'),
  ('2027-05-05', '어린이날'),
  ('2027-05-13', '부처님 오신 날'),
  ('2027-06-06', '현충일'),
  ('2027-07-17', '제헌절'),
  ('2027-07-19', '대체공휴일(제헌절)'),
  ('2027-08-15', '광복절'),
  ('2027-08-16', '대체공휴일(광복절)'),
  ('2027-09-14', '추석 전날'),
  ('2027-09-15', '추석'),
  ('2027-09-16', '추석 다음 날'),
  ('2027-10-03', '개천절'),
  ('2027-10-04', '대체공휴일(개천절)'),
  ('2027-10-09', '한글날'),
  ('2027-10-11', '대체공휴일(한글날)'),
  ('2027-12-25', '기독탄신일'),
  ('2027-12-27', '대체공휴일(기독탄신일)');
