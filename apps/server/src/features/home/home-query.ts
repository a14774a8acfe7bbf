import type { HomeRequest, HomeVisit } from '@city-gas/contract/features/home';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { prepareHouseholdQuery } from '../../http/household-query.ts';
import { BILL_TUPLE_SQL, type BillTuple } from '../bills/bill-tuple.ts';
import type { LinkRow } from '../links/queries.ts';
import { UNSEEN_PAYMENT_ID_SQL } from '../pay/unseen-payment.ts';

export interface HomeLinkRow extends Omit<LinkRow, 'hasOwedBills'> {
  startsOn: CalendarDate;
  readingStartDay: number | null;
  readingEndDay: number | null;
  owedBills: BillTuple[];
  latestBill: BillTuple | null;
  lastReadWindowStart: CalendarDate | null;
  nextVisit: HomeVisit | null;
  updatedRequest: HomeRequest | null;
}

export interface HomeRow {
  defaultCustomerNo: string | null;
  unseenPaymentId: string | null;
  linkRows: HomeLinkRow[];
}

/**
 * Selects the facts of every number that the user has linked, since the switcher marks those that
 * need attention. A move-in has no contract yet, so it goes with the requested number.
 */
export const homeQuery = prepareHouseholdQuery<HomeRow, 'today'>({
  name: 'home',
  parameterTypes: { today: 'date' },
  columns: `(select default_customer_no from users where users.id = sessions.user_id) as "defaultCustomerNo",
   ${UNSEEN_PAYMENT_ID_SQL} as "unseenPaymentId",
   (select json_agg(link_row) from (
      select
        own.customer_no as "customerNo", own.nickname, own.linked_at as "linkedAt",
        contract.payer_name as "payerName", contract.address, contract.region,
        contract.starts_on as "startsOn", contract.ends_on as "endsOn",
        contract.reading_start_day as "readingStartDay", contract.reading_end_day as "readingEndDay",
        array(select ${BILL_TUPLE_SQL} from bills
          where contract_id = contract.id and paid_krw < amount_krw
          order by due_date, id) as "owedBills",
        (select ${BILL_TUPLE_SQL} from bills
          where contract_id = contract.id
            and period = (select max(period) from bills where contract_id = contract.id)
          order by due_date desc, id desc limit 1) as "latestBill",
        (select max(window_start) from readings
          where contract_id = contract.id and state <> 'rejected') as "lastReadWindowStart",
        (select json_build_object('id', id, 'type', type, 'date', date, 'slot', slot, 'state', state)
          from visits
          where (contract_id = contract.id
              or (contract_id is null and user_id = own.user_id and contract.id = links.contract_id))
            and date >= request.today and state not in ('done', 'cancelled')
          order by date, slot limit 1) as "nextVisit",
        (select json_build_object('id', id, 'kind', kind, 'state', state) from requests
          where user_id = own.user_id and contract_id = contract.id and has_unseen_update
          order by updated_at desc limit 1) as "updatedRequest"
      from links own
      join contracts contract on contract.id = own.contract_id
      where own.user_id = links.user_id
      order by own.position
   ) link_row) as "linkRows"`,
});
