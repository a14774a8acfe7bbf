import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { TOAST_BOTTOM_OFFSET } from './theme';
import { useTextProps } from './typography';

// sonner-native's documentation recommends sonner in a browser.
export { toast } from 'sonner';

export function ToastProvider({ children }: { children: ReactNode }) {
  const { fontFamily, fontSize } = useTextProps('body', true).style;
  return (
    <>
      {children}
      <Toaster
        position="bottom-center"
        offset={{ bottom: TOAST_BOTTOM_OFFSET }}
        mobileOffset={{ bottom: TOAST_BOTTOM_OFFSET }}
        theme="system"
        invert
        toastOptions={{
          style: { fontFamily, fontSize, wordBreak: 'keep-all', pointerEvents: 'none' },
        }}
      />
    </>
  );
}
