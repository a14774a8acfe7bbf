import { Box } from '@mui/material';
import type { ComponentProps } from 'react';
import { Faceplate } from '../../shell/faceplate.tsx';
import { Page } from '../../ui/page.tsx';

export function SignedOutLayout(page: ComponentProps<typeof Page>) {
  return (
    <>
      <Faceplate />
      <Box component="main" sx={{ maxWidth: 460, mx: 'auto', mt: '6vh' }}>
        <Page {...page} />
      </Box>
    </>
  );
}
