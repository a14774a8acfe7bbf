import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { layout, useHasLargeText } from './layout';
import { Text } from './text';
import { sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

/** A list with a hairline rule under each child. */
export function List({ label, children }: { label?: string; children: ReactNode }) {
  const borderColor = useColors().rule;
  return (
    <View role="list" aria-label={label}>
      {Children.map(children, (child) =>
        child ? (
          <View role="listitem" style={{ borderBottomWidth: 1, borderColor }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}

interface RowTextProps {
  title: string;
  subtitle?: string;
  /** Opposite the title, such as an amount. */
  value?: string;
  /** Opposite the subtitle. */
  badge?: ReactNode;
}

export function RowText({ title, subtitle, value, badge }: RowTextProps) {
  return (
    <View style={layout.fill}>
      <View style={layout.spread}>
        <Text isBold>{title}</Text>
        {value ? <Text isBold>{value}</Text> : null}
      </View>
      <View style={layout.spread}>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {badge}
      </View>
    </View>
  );
}

export function ListRow({
  icon,
  onPress,
  ...textProps
}: RowTextProps & { icon?: LucideIcon; onPress?: () => void }) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <Icon icon={icon} />}
      <RowText {...textProps} />
      {onPress && <Icon icon={ChevronRight} color="outline" />}
    </>
  );
  const style = [layout.row, styles.listRow];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** A label and its value on one line, or on two when the text is large. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View accessible style={layout.spread}>
      <Text color="textMuted">{label}</Text>
      {typeof value === 'string' ? <Text isBold>{value}</Text> : value}
    </View>
  );
}

const styles = StyleSheet.create({
  listRow: { minHeight: sizes.mainButton + spacing.small, paddingVertical: spacing.medium },
});
