import type { NotificationPreference } from '@city-gas/contract/features/reminders';
import type { Channel } from '@city-gas/rules/outbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { describeError } from '../../api/errors';
import { queryClient } from '../../api/query-client';
import { useSubmit } from '../../api/use-submit';
import { FieldError } from '../../forms/field';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { sizes, useColors } from '../../ui/theme';

function cachePreference(saved: NotificationPreference): void {
  queryClient.setQueryData<{ items: NotificationPreference[] }>(
    ['GET /notification-preferences', {}],
    (list) =>
      list && { items: list.items.map((item) => (item.type === saved.type ? saved : item)) },
  );
}

/** Saves on each change. It moves at once, and moves back with an error if the save fails. */
export function ChannelSwitch({
  preference,
  channel,
}: {
  preference: NotificationPreference;
  channel: Channel;
}) {
  const { t } = useTranslation('reminders');
  const colors = useColors();
  const { type } = preference;
  const { submit, isPending, error } = useSubmit('PATCH /notification-preferences/:type', {
    onSuccess: cachePreference,
  });
  const [requestedValue, setRequestedValue] = useState(false);
  const isOn = isPending ? requestedValue : preference[channel];

  function toggleChannel() {
    if (isPending) return;
    setRequestedValue(!isOn);
    submit({ params: { type }, body: { [channel]: !isOn } });
  }

  // react-native-web reads the colour of a switched-on thumb from a property of its own.
  const thumbColors = { thumbColor: colors.onFaceplate, activeThumbColor: colors.onFaceplate };
  return (
    <View>
      <View style={layout.row}>
        {/* Enlarges the touch target. Screen readers and keyboards use the switch itself. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={toggleChannel}
          style={[layout.row, styles.label]}
        >
          <Text style={layout.fill}>{t(`channels.${channel}`)}</Text>
        </Pressable>
        <Switch
          {...thumbColors}
          accessibilityLabel={`${t(`types.${type}.title`)}: ${t(`channels.${channel}`)}`}
          value={isOn}
          onValueChange={toggleChannel}
          trackColor={{ true: colors.success, false: colors.outline }}
          ios_backgroundColor={colors.outline}
          style={styles.switch}
        />
      </View>
      <FieldError message={error ? describeError(error) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: sizes.mainButton },
  switch: { height: 31, alignSelf: 'center' },
});
