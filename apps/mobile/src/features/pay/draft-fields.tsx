import {
  cardIssuerNames,
  cardIssuers,
  paymentMethodNames,
  paymentMethods,
} from '@city-gas/rules/pay';
import { useTranslation } from 'react-i18next';
import { Field, UnlabelledField } from '../../forms/field';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Checkbox } from '../../ui/checkbox';
import { RadioGroup } from '../../ui/radio-group';
import { List } from '../../ui/rows';
import { BillStatusBadge } from '../bills/bill-list';
import { PaymentStatusBadge } from './payment-labels';
import type { PaymentDraft } from './use-payment-draft';

export function BillSelection({ draft }: { draft: PaymentDraft }) {
  const { t } = useTranslation(['pay', 'bills']);
  const format = useFormat();
  return (
    <UnlabelledField {...draft.billsStatus}>
      <List label={t('bills')}>
        {draft.owedBills.map((bill) => (
          <Checkbox
            key={bill.id}
            label={format.period(bill.period)}
            description={t('bills:dueBy', { date: format.date(bill.dueDate) })}
            value={format.won(bill.owedKrw)}
            badge={
              draft.pendingBillIds.includes(bill.id) ? (
                <PaymentStatusBadge status="pending" />
              ) : (
                <BillStatusBadge status={bill.status} />
              )
            }
            isChecked={draft.order.billIds.includes(bill.id)}
            isDisabled={!draft.selectableBills.includes(bill)}
            onChange={(isChecked) => draft.setBillSelected(bill.id, isChecked)}
          />
        ))}
      </List>
    </UnlabelledField>
  );
}

export function MethodFields({ draft }: { draft: PaymentDraft }) {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <>
      <Field label={t('method')}>
        <RadioGroup
          label={t('method')}
          columnCount={2}
          choices={paymentMethods.map((value) => ({
            value,
            label: paymentMethodNames[value][language],
          }))}
          value={draft.order.method}
          onChange={draft.setMethod}
        />
      </Field>
      {draft.order.method === 'card' && (
        <Field label={t('issuer')} {...draft.issuerStatus}>
          <RadioGroup
            label={t('issuer')}
            columnCount={2}
            choices={cardIssuers.map((value) => ({
              value,
              label: cardIssuerNames[value][language],
            }))}
            value={draft.order.issuer}
            onChange={draft.setIssuer}
          />
        </Field>
      )}
    </>
  );
}
