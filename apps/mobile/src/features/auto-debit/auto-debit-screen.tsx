import type { AutoDebit } from '@city-gas/contract/features/auto-debit';
import type { Link } from '@city-gas/contract/features/links';
import {
  canCancelAutoDebit,
  debitRejectionNames,
  liveAutoDebitStates,
} from '@city-gas/rules/auto-debit';
import { bankNames } from '@city-gas/rules/banks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { useApiQuery } from '../../api/use-api-query';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirmation';
import { Panel } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { goHome, Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { Introduction } from './introduction';

const stateTones = {
  applied: 'warning',
  active: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
} as const;

function MandateSummary({ mandate }: { mandate: AutoDebit }) {
  const { t } = useTranslation(['autoDebit', 'general']);
  const language = useLanguage();
  const format = useFormat();
  const { state, rejectionReason } = mandate;
  return (
    <>
      <StatusMessage
        tone={stateTones[state]}
        title={t(`states.${state}.title`)}
        message={t(`states.${state}.message`)}
      />
      <Panel>
        {rejectionReason && (
          <DetailRow label={t('reason')} value={debitRejectionNames[rejectionReason][language]} />
        )}
        <DetailRow
          label={t('general:bankAccount.bank')}
          value={bankNames[mandate.bank][language]}
        />
        <DetailRow label={t('general:bankAccount.accountNo')} value={mandate.accountMasked} />
        <DetailRow label={t('general:bankAccount.holderName')} value={mandate.holderName} />
        <DetailRow label={t('requestedOn')} value={format.dayOf(mandate.requestedAt)} />
      </Panel>
    </>
  );
}

function CancelButton({ link }: { link: Link }) {
  const { t } = useTranslation('autoDebit');
  const submission = useSubmit('DELETE /customers/:no/auto-debit');

  async function cancelMandate() {
    const question = {
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) submission.submit({ params: { no: link.customerNo } });
  }

  return (
    <SubmitButton
      variant="secondary"
      submission={submission}
      label={t('cancel.button')}
      onPress={cancelMandate}
    />
  );
}

function MandateScreen({ link }: { link: Link }) {
  const { t } = useTranslation(['autoDebit', 'general']);
  const query = useApiQuery('GET /customers/:no/auto-debit', { params: { no: link.customerNo } });

  function renderAction() {
    if (!query.data) return null;
    const { mandate, hasContractEnded } = query.data;
    if (mandate && liveAutoDebitStates.includes(mandate.state)) {
      if (canCancelAutoDebit(mandate.state)) return <CancelButton link={link} />;
      return <Button label={t('general:goHome')} onPress={goHome} />;
    }
    return (
      !hasContractEnded && (
        <Button label={t('apply')} onPress={() => router.push('/auto-debit/new')} />
      )
    );
  }

  return (
    <Screen title={t('title')} subtitle={getLinkLabel(link)} footer={renderAction()}>
      <QueryView query={query}>
        {({ mandate, hasContractEnded }) => (
          <>
            {hasContractEnded && <Banner message={describeRefusal('contractEnded')} />}
            {mandate ? <MandateSummary mandate={mandate} /> : <Introduction />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function AutoDebitScreen() {
  const { t } = useTranslation('autoDebit');
  return <RequireLink title={t('title')}>{(link) => <MandateScreen link={link} />}</RequireLink>;
}
