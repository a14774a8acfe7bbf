import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { Panel } from './layout';
import { ListRow } from './rows';

/** A row that opens a related screen, for use outside a `List`. */
export function ScreenLink({
  path,
  ...rowProps
}: {
  icon: LucideIcon;
  title: string;
  path: string;
}) {
  return (
    <Panel style={{ paddingVertical: 0 }}>
      <ListRow {...rowProps} onPress={() => router.push(path)} />
    </Panel>
  );
}
