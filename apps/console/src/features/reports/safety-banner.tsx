import { Alert, type AlertProps, Button } from '@mui/material';
import { useEffect } from 'react';
import { Link } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { startSiren, useIsSoundBlocked } from './alarm-sound.ts';
import { messages } from './messages.ts';
import { useSafetyStatus } from './use-safety-status.ts';

function Banner(props: AlertProps) {
  const isAlarm = props.severity === 'error';
  return (
    <Alert
      {...props}
      variant={isAlarm ? 'filled' : 'standard'}
      sx={{
        alignItems: 'center',
        px: { xs: 2.5, lg: 4 },
        borderRadius: 0,
        ...(isAlarm && { fontSize: 18, fontWeight: 700 }),
      }}
    />
  );
}

function BannerLink({ to, label }: { to: string; label: string }) {
  return (
    <Button component={Link} to={to} color="inherit" size="small">
      {label}
    </Button>
  );
}

export function SafetyBanner() {
  const t = useMessages(messages);
  const { status, isDisconnected } = useSafetyStatus();
  const isSoundBlocked = useIsSoundBlocked();
  const smellCount = status?.unacknowledgedSmellCount ?? 0;
  const isAlarmOn = smellCount > 0;
  useEffect(() => (isAlarmOn ? startSiren() : undefined), [isAlarmOn]);

  return (
    <>
      {isDisconnected && <Banner severity="error">{t.disconnected}</Banner>}
      {isAlarmOn && (
        <Banner severity="error" action={<BannerLink to="/reports" label={t.openDesk} />}>
          {t.alarm(smellCount)}
        </Banner>
      )}
      {status?.onCallCount === 0 && (
        <Banner
          severity="warning"
          role="status"
          action={<BannerLink to="/on-call" label={t.addOnCall} />}
        >
          {t.noOnCall}
        </Banner>
      )}
      {isSoundBlocked && (
        <Banner
          severity="warning"
          role="status"
          action={
            <Button color="inherit" size="small">
              {t.enableSound}
            </Button>
          }
        >
          {t.soundBlocked}
        </Banner>
      )}
    </>
  );
}
