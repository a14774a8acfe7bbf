import type { Link } from '@city-gas/contract/features/links';
import { router } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { BrandBar } from '../../ui/brand-bar';
import { Button } from '../../ui/button';
import { EmergencyCallButton } from '../../ui/call-button';
import { FaceplateScreen } from '../../ui/faceplate-screen';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { cacheLinks, useLinks, useSelectedLink } from '../links/queries';
import { UnseenPayment } from '../pay/unseen-payment';
import { NumberSwitcher } from './number-switcher';
import { PriorityCard } from './priority-card';
import { Tiles } from './tiles';

function LinkedFaceplate({ link }: { link: Link }) {
  const home = useApiQuery(
    'GET /customers/:no/home',
    { params: { no: link.customerNo } },
    { isPersisted: true },
  );
  const { data, dataUpdatedAt } = home;
  useEffect(() => {
    if (data) cacheLinks(data.links, dataUpdatedAt);
  }, [data, dataUpdatedAt]);

  return (
    <>
      <NumberSwitcher selectedLink={link} homeLinks={data?.links ?? []} />
      <QueryView query={home}>
        {({ priority, unseenPaymentId }) => (
          <>
            {unseenPaymentId && <UnseenPayment paymentId={unseenPaymentId} />}
            <PriorityCard priority={priority} />
          </>
        )}
      </QueryView>
    </>
  );
}

function EmptyFaceplate() {
  const { t } = useTranslation('links');
  return (
    <QueryView query={useLinks()}>
      {() => (
        <>
          <Column gap="small">
            <Text variant="title" headingLevel={2}>
              {t('empty.title')}
            </Text>
            <Text color="textMuted">{t('empty.message')}</Text>
          </Column>
          <Button label={t('linkNumber')} onPress={() => router.push('/links/new')} />
        </>
      )}
    </QueryView>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const link = useSelectedLink();
  return (
    <FaceplateScreen
      title={t('title')}
      faceplate={
        <>
          <BrandBar
            action={{ icon: Menu, label: t('menu.title'), onPress: () => router.push('/menu') }}
          />
          {link ? <LinkedFaceplate link={link} /> : <EmptyFaceplate />}
        </>
      }
      footer={<EmergencyCallButton />}
      isFooterFirst
    >
      <Tiles />
    </FaceplateScreen>
  );
}
