import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const ICON_FONT = MaterialCommunityIcons.font;

export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps) {
  return (
    <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />
  );
});

/** An icon in a rounded square tinted with `color`, which must be a six-digit hex value. */
export function IconBadge({ name, color, size = 34 }: IconProps) {
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: `${color}24`,
        },
      ]}
    >
      <Icon name={name} color={color} size={size * 0.58} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
