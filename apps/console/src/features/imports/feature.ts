import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { ImportPage } from './import-page.tsx';
import { ImportsPage } from './imports-page.tsx';
import { messages } from './messages.ts';

export const importsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/imports',
      roles: ['billing'],
      component: ImportsPage,
      menu: { label: { ko: messages.ko.title, en: messages.en.title }, icon: UploadIcon },
    },
    { path: '/imports/:id', roles: ['billing'], component: ImportPage },
  ],
  errors: {
    encodingUnsupported: {
      ko: 'UTF-8, CP949, UTF-16 중에서 인코딩을 골라 주세요.',
      en: 'Choose UTF-8, CP949 or UTF-16 as the encoding.',
    },
    importRefused: {
      ko: '미리보기 뒤에 자료가 바뀌어 오류가 생겼습니다. 아무것도 반영하지 않았습니다.',
      en: 'The data changed after the preview and now has errors. Nothing was imported.',
    },
  },
};
