import { formatPhone } from '@city-gas/rules/format';
import { Link, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

/** A link to another page of the console. */
export function PageLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Link component={RouterLink} to={to} sx={{ fontWeight: 700 }}>
      {children}
    </Link>
  );
}

/** A muted second line in a table cell. */
export function SecondaryText({ children }: { children: ReactNode }) {
  return (
    <Typography variant="caption" color="textSecondary" sx={{ display: 'block' }}>
      {children}
    </Typography>
  );
}

export function CustomerLink({ customerNo, name }: { customerNo: string; name?: string | null }) {
  return (
    <>
      <PageLink to={`/customers/${customerNo}`}>{customerNo}</PageLink>
      {name && <SecondaryText>{name}</SecondaryText>}
    </>
  );
}

export function PhoneLink({ phone }: { phone: string }) {
  return (
    <Link href={`tel:${phone}`} underline="hover" noWrap>
      {formatPhone(phone)}
    </Link>
  );
}
