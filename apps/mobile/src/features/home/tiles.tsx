import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Grid, layout, useIsNarrow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, sizes, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const serviceTiles = [
  { name: 'bills', icon: ReceiptText, path: '/bills' },
  { name: 'pay', icon: CreditCard, path: '/pay' },
  { name: 'autoDebit', icon: Landmark, path: '/auto-debit' },
  { name: 'readings', icon: Gauge, path: '/readings' },
  { name: 'visits', icon: CalendarDays, path: '/visits' },
  { name: 'requests', icon: FilePenLine, path: '/requests' },
] as const;

const emergencyTile = { name: 'emergency', icon: Siren, path: '/emergency' } as const;

function Tile({
  tile,
  isWide,
}: {
  tile: (typeof serviceTiles)[number] | typeof emergencyTile;
  isWide: boolean;
}) {
  const { t } = useTranslation('home');
  const backgroundColor = useColors().surface;
  return (
    <Touchable
      onPress={() => router.push(tile.path)}
      style={[styles.tile, { backgroundColor }, isWide && [layout.row, styles.wideTile]]}
    >
      <Icon icon={tile.icon} size={28} />
      <Text isBold align={isWide ? undefined : 'center'}>
        {t(`tiles.${tile.name}`)}
      </Text>
    </Touchable>
  );
}

export function Tiles() {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="small">
      <Grid columnCount={3}>
        {serviceTiles.map((tile) => (
          <Tile key={tile.name} tile={tile} isWide={isNarrow} />
        ))}
      </Grid>
      <Tile tile={emergencyTile} isWide />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gutter,
    borderRadius: radius.large,
  },
  wideTile: {
    minHeight: sizes.mainButton,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.gutter,
  },
});
