import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  getTint,
  type IconName,
  type IoniconName,
  type MaterialIconName,
  radius,
  useTheme,
} from '@/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const props = { size, color: useTheme().colors[color], 'aria-hidden': true };
  return name.startsWith('mdi:') ? (
    <MaterialCommunityIcons name={name.replace('mdi:', '') as MaterialIconName} {...props} />
  ) : (
    <Ionicons name={name as IoniconName} {...props} />
  );
}

export function getFilledIcon(name: IconName): IconName {
  return name.replace('-outline', '') as IconName;
}

/** An icon on a tint of its own color. */
export function IconBox({ name, size = 40, color = 'primary' }: IconProps) {
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View style={[styles.box, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.iconBox },
});
