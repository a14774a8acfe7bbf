import type { Reading } from '@city-gas/contract/features/readings';
import { formatUsage } from '@city-gas/rules/format';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useApi } from '../../api/use-api';
import { useFormat } from '../../i18n/use-format';
import { DigitWheels } from '../../ui/digit-wheels';
import { Panel } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';

const PHOTO_KEY = 'GET /customers/:no/readings/:id/photo';

/** Returns a data URI, because a browser's image request cannot carry the bearer token. */
function usePhotoUri({ id, customerNo, photoUrl, submittedAt }: Reading): string | undefined {
  const api = useApi();
  return useQuery({
    // A resubmission can replace the photo, and it always changes `submittedAt`.
    queryKey: [PHOTO_KEY, id, submittedAt],
    async queryFn() {
      const content = await api(PHOTO_KEY, {
        params: { no: customerNo, id },
        responseType: 'arraybuffer',
      });
      const characters = Array.from(new Uint8Array(content), (byte) => String.fromCharCode(byte));
      return `data:image/jpeg;base64,${btoa(characters.join(''))}`;
    },
    enabled: photoUrl !== null,
    staleTime: 'static',
    gcTime: 0,
  }).data;
}

export function ReadingSummary({ reading }: { reading: Reading }) {
  const { t } = useTranslation('readings');
  const format = useFormat();
  const photoUri = usePhotoUri(reading);
  return (
    <Panel>
      <DetailRow label={t('value')} value={<DigitWheels value={reading.value} />} />
      {reading.usageM3 !== null && (
        <DetailRow label={t('usage')} value={formatUsage(reading.usageM3)} />
      )}
      <DetailRow label={t('sentAt')} value={format.dateTime(reading.submittedAt)} />
      {photoUri ? (
        <Image
          accessible
          accessibilityLabel={t('sentPhoto')}
          source={{ uri: photoUri }}
          resizeMode="contain"
          style={{ height: 140 }}
        />
      ) : null}
    </Panel>
  );
}
