import { formatPhone } from '@city-gas/rules/format';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildSettings } from '../build-settings';
import { openDialler } from '../device/dialler';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { toast } from './toast';
import { Touchable } from './touchable';

/** Opens the dialler. The number is also shown as text, to be dialled from another phone. */
export function CallButton({
  label,
  phone,
  isEmergency,
}: {
  label: string;
  phone: string;
  isEmergency?: boolean;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isEmergency ? 'danger' : 'text';
  return (
    <Touchable
      onPress={() =>
        void openDialler(phone).catch(() =>
          toast.error(t('cannotCall', { phone: formatPhone(phone) })),
        )
      }
      style={[
        layout.row,
        layout.control,
        isEmergency
          ? { borderColor: colors.danger, backgroundColor: colors.dangerTint }
          : { borderColor: colors.outline },
      ]}
    >
      <Icon icon={Phone} color={color} />
      <View style={layout.fill}>
        <Text isBold color={color}>
          {label}
        </Text>
        <Text variant="caption" color={color} maxScale={1.7}>
          {formatPhone(phone)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Needs no session and no network: the number is part of the bundle. */
export function EmergencyCallButton() {
  const { t } = useTranslation();
  return <CallButton isEmergency label={t('emergencyCall')} phone={buildSettings.emergencyPhone} />;
}
