import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface TabsProps<Value extends string> {
  label: string;
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of the same data. */
export function Tabs<Value extends string>({ label, tabs, value, onChange }: TabsProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabList, { backgroundColor: colors.surface }]}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.text }]}
          >
            <Text isBold align="center" color={isSelected ? 'background' : 'textMuted'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', borderRadius: radius.large },
  tab: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radius.large,
  },
});
