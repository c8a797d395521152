import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  source?: ImageProps['source'];
  size?: number;
}

/** The initial stays under the photo, so it shows while the photo loads and if loading fails. */
export function Avatar({ name, source, size = 48 }: AvatarProps): ReactNode {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-sagePill"
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        color="sage"
        allowFontScaling={false}
        style={{ fontSize: size * 0.43, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
      {source ? (
        <Image
          source={source}
          recyclingKey={name}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
