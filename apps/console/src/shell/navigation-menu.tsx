import { isRoleAllowed, type StaffRole } from '@city-gas/rules/staff';
import { Box, ListItemButton, Typography } from '@mui/material';
import { NavLink } from 'react-router-dom';
import type { ConsolePage } from '../feature.ts';
import { menuGroups } from '../features.ts';
import { useLanguage, useMessages } from '../i18n/messages.ts';
import { useColors } from '../ui/colors.ts';
import { FACEPLATE_HEIGHT } from './faceplate.tsx';
import { messages } from './messages.ts';

function MenuLink({
  path,
  label,
  icon: Icon,
}: { path: string } & NonNullable<ConsolePage['menu']>) {
  const language = useLanguage();
  const colors = useColors();
  return (
    <ListItemButton
      component={NavLink}
      to={path}
      sx={{
        flex: 'none',
        gap: 1.25,
        px: 1.25,
        py: 0.5,
        borderRadius: 1,
        color: colors.textMuted,
        '& svg': { fontSize: 20 },
        '&.active': { bgcolor: colors.text, color: colors.background, fontWeight: 700 },
      }}
    >
      <Icon />
      {label[language]}
    </ListItemButton>
  );
}

function MenuGroup({ group, role }: { group: (typeof menuGroups)[number]; role: StaffRole }) {
  const t = useMessages(messages);
  const pages = group.features
    .flatMap((feature) => feature.pages ?? [])
    .filter((page) => page.menu && isRoleAllowed(role, page.roles));
  if (pages.length === 0) return null;
  return (
    <>
      {group.name !== 'general' && (
        <Typography
          variant="caption"
          sx={{
            display: { xs: 'none', md: 'block' },
            px: 1.25,
            pt: 1.5,
            pb: 0.25,
            fontWeight: 700,
          }}
        >
          {t.menuGroups[group.name]}
        </Typography>
      )}
      {pages.map(({ path, menu }) => menu && <MenuLink key={path} path={path} {...menu} />)}
    </>
  );
}

export function NavigationMenu({ role }: { role: StaffRole }) {
  const t = useMessages(messages);
  const colors = useColors();

  return (
    <Box
      component="nav"
      aria-label={t.menu}
      sx={{
        display: 'flex',
        displayPrint: 'none',
        flex: 'none',
        flexDirection: { md: 'column' },
        position: { md: 'sticky' },
        top: FACEPLATE_HEIGHT,
        width: { md: 216 },
        height: { md: `calc(100vh - ${FACEPLATE_HEIGHT}px)` },
        overflow: 'auto',
        p: 1.25,
        bgcolor: colors.surface,
      }}
    >
      {menuGroups.map((group) => (
        <MenuGroup key={group.name} group={group} role={role} />
      ))}
    </Box>
  );
}
