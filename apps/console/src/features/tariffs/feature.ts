import TariffIcon from '@mui/icons-material/PriceChangeOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { TariffsPage } from './tariffs-page.tsx';

export const tariffsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/tariffs',
      roles: ['billing'],
      component: TariffsPage,
      menu: { label: { ko: '요금 단가', en: 'Tariffs' }, icon: TariffIcon },
    },
  ],
  errors: {
    tariffDateTaken: {
      ko: '이 날짜에 시작하는 단가가 이미 있습니다.',
      en: 'Another tariff starts on this date.',
    },
    tariffValueInvalid: {
      ko: '%{minimum} 이상 %{maximum} 이하, 소수 %{decimals}자리까지 입력해 주세요.',
      en: 'Enter %{minimum} to %{maximum}, with at most %{decimals} decimals.',
    },
  },
};
