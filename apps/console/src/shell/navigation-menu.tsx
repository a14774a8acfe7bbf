import { isRoleAllowed, type StaffRole, staffRoles } from '@city-gas/rules/staff';
import { Box, ListItemButton, Typography } from '@mui/material';
import { Fragment } from 'react';
import { NavLink } from 'react-router-dom';
import type { ConsolePage } from '../feature.ts';
import { features } from '../features.ts';
import { useLanguage, useMessages } from '../i18n/messages.ts';
import { useColors } from '../ui/colors.ts';
import { FACEPLATE_HEIGHT } from './faceplate.tsx';
import { messages } from './messages.ts';

const menuGroups = ['general', 'safety', 'dispatch', 'billing', 'admin'] as const;

/** An admin sees each page under the first of its roles. */
function getMenuGroup(page: ConsolePage, ownRole: StaffRole) {
  const isOpenToAll = staffRoles.every((role) => isRoleAllowed(role, page.roles));
  if (isOpenToAll) return 'general';
  return ownRole === 'admin' ? page.roles[0] : ownRole;
}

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
        py: 0.625,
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

export function NavigationMenu({ role }: { role: StaffRole }) {
  const t = useMessages(messages);
  const colors = useColors();
  const pages = features
    .flatMap((feature) => feature.pages ?? [])
    .filter((page) => page.menu && isRoleAllowed(role, page.roles));
  const pagesByGroup = Map.groupBy(pages, (page) => getMenuGroup(page, role));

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
      {menuGroups
        .filter((group) => pagesByGroup.has(group))
        .map((group) => (
          <Fragment key={group}>
            {group !== 'general' && (
              <Typography
                variant="caption"
                sx={{
                  display: { xs: 'none', md: 'block' },
                  px: 1.25,
                  pt: 1.75,
                  pb: 0.25,
                  fontWeight: 700,
                }}
              >
                {t.menuGroups[group]}
              </Typography>
            )}
            {pagesByGroup
              .get(group)
              ?.map(({ path, menu }) => menu && <MenuLink key={path} path={path} {...menu} />)}
          </Fragment>
        ))}
    </Box>
  );
}
