import CentreIcon from '@mui/icons-material/StorefrontOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { CentresPage } from './centres-page.tsx';

export const centresFeature: ConsoleFeature = {
  pages: [
    {
      path: '/centres',
      roles: ['dispatch'],
      component: CentresPage,
      menu: { label: { ko: '고객센터', en: 'Service centres' }, icon: CentreIcon },
    },
  ],
  errors: {
    centreMissing: {
      ko: '이 지역에는 고객센터가 없습니다. 고객센터 메뉴에서 먼저 등록해 주세요.',
      en: 'This area has no service centre. Add one under Service centres first.',
    },
  },
};
