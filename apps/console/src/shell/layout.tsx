import { isRoleAllowed } from '@city-gas/rules/staff';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { RefreshIconButton, SkipNavigationButton } from 'react-admin';
import { useSession } from '../api/auth-provider.ts';
import { features } from '../features.ts';
import { AccountMenu } from './account-menu.tsx';
import { Faceplate, FACEPLATE_HEIGHT } from './faceplate.tsx';
import { NavigationMenu } from './navigation-menu.tsx';

export function ConsoleLayout({ children }: { children: ReactNode }) {
  const session = useSession();
  if (!session) return null;
  const banners = features
    .flatMap((feature) => feature.banner ?? [])
    .filter((banner) => isRoleAllowed(session.role, banner.roles));

  return (
    <>
      <SkipNavigationButton />
      <Faceplate>
        <RefreshIconButton />
        <AccountMenu session={session} />
      </Faceplate>
      <Box sx={{ display: { md: 'flex' } }}>
        <NavigationMenu role={session.role} />
        <Box component="main" id="main-content" sx={{ flex: 1, minWidth: 0 }}>
          <Box
            sx={{
              position: 'sticky',
              top: FACEPLATE_HEIGHT,
              zIndex: 'appBar',
              displayPrint: 'none',
            }}
          >
            {banners.map((banner, index) => (
              <banner.component key={index} />
            ))}
          </Box>
          {children}
        </Box>
      </Box>
    </>
  );
}
