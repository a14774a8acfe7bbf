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

interface CustomerLinkProps {
  customerNo: string;
  name?: string | null;
  /** The contract to open. `null` opens the number's current one, which may be a later tenant's. */
  contractId: string | null;
}

export function CustomerLink({ customerNo, name, contractId }: CustomerLinkProps) {
  const queryString = contractId ? `?contract=${contractId}` : '';
  return (
    <>
      <PageLink to={`/customers/${customerNo}${queryString}`}>{customerNo}</PageLink>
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
