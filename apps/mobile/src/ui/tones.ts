import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { color: ColorName; tint: ColorName; icon: LucideIcon }> = {
  neutral: { color: 'text', tint: 'surface', icon: Info },
  success: { color: 'success', tint: 'successTint', icon: CircleCheck },
  warning: { color: 'warning', tint: 'warningTint', icon: Clock },
  danger: { color: 'danger', tint: 'dangerTint', icon: CircleAlert },
};
