import GasMeterIcon from '@mui/icons-material/GasMeterOutlined';
import type { ConsoleFeature } from '../../feature.ts';
import { messages } from './messages.ts';
import { ReadingsPage } from './readings-page.tsx';

export const readingsFeature: ConsoleFeature = {
  pages: [
    {
      path: '/readings',
      roles: ['billing'],
      component: ReadingsPage,
      menu: { label: { ko: messages.ko.title, en: messages.en.title }, icon: GasMeterIcon },
    },
  ],
};
