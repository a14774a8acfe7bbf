import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { layout } from './layout';
import { TOAST_BOTTOM_OFFSET } from './theme';
import { useTextProps } from './typography';

export { toast } from 'sonner-native';

export function ToastProvider({ children }: { children: ReactNode }) {
  const titleStyle = useTextProps('body', true).style;
  return (
    <GestureHandlerRootView style={layout.fill}>
      {children}
      <Toaster
        position="bottom-center"
        offset={TOAST_BOTTOM_OFFSET}
        theme="system"
        invert
        toastOptions={{ titleStyle }}
      />
    </GestureHandlerRootView>
  );
}
