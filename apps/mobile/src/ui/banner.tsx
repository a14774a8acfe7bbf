import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, layout, useHasLargeText } from './layout';
import { useScrollIntoView } from './scroll-area';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { type Tone, tones } from './tones';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Banner({
  tone = 'neutral',
  icon = tones[tone].icon,
  title,
  message,
  children,
}: BannerProps) {
  const colors = useColors();
  const { color, tint } = tones[tone];
  const isAlert = tone === 'danger';
  const hasLargeText = useHasLargeText();
  const ref = useScrollIntoView(isAlert);
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Column
      style={{ backgroundColor: colors[tint], padding: spacing.medium, borderRadius: radius.large }}
    >
      <View ref={ref} role={isAlert ? 'alert' : 'status'} style={!hasLargeText && layout.row}>
        <Icon icon={icon} color={color} />
        <View style={!hasLargeText && layout.fill}>
          {title ? (
            <Text color={color} isBold>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'body'} color={color}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Column>
  );
}
