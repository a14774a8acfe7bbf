import type { Home } from '@city-gas/contract/features/home';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePriorityContent } from './use-priority-content';

export function PriorityCard({ priority }: { priority: Home['priority'] }) {
  const { heading, badge, headline, detail, actionLabel, path } = usePriorityContent(priority);
  return (
    <>
      <Column gap="tiny">
        <View style={layout.spread}>
          <Text variant="heading" headingLevel={2}>
            {heading}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {headline ? <Text variant="amount">{headline}</Text> : null}
        <Text color="textMuted">{detail}</Text>
      </Column>
      <Button label={actionLabel} onPress={() => router.push(path)} />
    </>
  );
}
