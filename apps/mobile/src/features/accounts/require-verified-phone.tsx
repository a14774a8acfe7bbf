import type { ApiError } from '@city-gas/contract/client';
import type { VerificationPurpose } from '@city-gas/rules/accounts';
import { type ReactNode, useState } from 'react';
import { describeError } from '../../api/errors';
import { toast } from '../../ui/toast';
import { PhoneVerification } from './phone-verification';

export interface VerifiedPhone {
  phoneToken: string;
  /** Starts the verification again if `error` says that the token has expired. */
  onRefusal: (error: ApiError) => void;
  /** Returns to the phone number step. */
  onBack: () => void;
}

interface RequireVerifiedPhoneProps {
  purpose: VerificationPurpose;
  title: string;
  onBack?: () => void;
  children: (verifiedPhone: VerifiedPhone) => ReactNode;
}

/** Renders `children` once the user has proved a phone number. */
export function RequireVerifiedPhone({ children, ...props }: RequireVerifiedPhoneProps) {
  const [phoneToken, setPhoneToken] = useState<string>();
  const restartVerification = () => setPhoneToken(undefined);

  function handleRefusal(error: ApiError) {
    if (error.code !== 'phoneTokenInvalid') return;
    toast.error(describeError(error));
    restartVerification();
  }

  if (!phoneToken) return <PhoneVerification {...props} onVerified={setPhoneToken} />;
  return children({ phoneToken, onRefusal: handleRefusal, onBack: restartVerification });
}
