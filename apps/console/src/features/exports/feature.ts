import { exportRoles } from '@city-gas/rules/exports';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { ExportsPage } from './exports-page.tsx';
import { messages } from './messages.ts';

export const exportsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/exports',
      roles: Object.values(exportRoles),
      component: ExportsPage,
      menu: { label: { ko: messages.ko.title, en: messages.en.title }, icon: DownloadIcon },
    },
  ],
  errors: {
    exportRangeReversed: {
      ko: '종료일이 시작일보다 빠릅니다.',
      en: 'The last date is before the first date.',
    },
    exportTooLarge: {
      ko: '엑셀 시트 하나에 다 들어가지 않습니다. 기간을 줄이거나 CSV를 선택해 주세요.',
      en: 'The rows do not fit in one worksheet. Choose fewer days, or CSV.',
    },
  },
};
