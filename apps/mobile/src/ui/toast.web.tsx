import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { useTextProps } from './typography';

// sonner-native's documentation recommends sonner in a browser.
export { toast } from 'sonner';

export function ToastProvider({ children }: { children: ReactNode }) {
  const { fontFamily, fontSize } = useTextProps('body', true).style;
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        theme="system"
        toastOptions={{ style: { fontFamily, fontSize, pointerEvents: 'none' } }}
      />
    </>
  );
}
