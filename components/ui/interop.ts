import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { cssInterop } from 'nativewind';

// NativeWind ignores `className` on third-party components until they are registered.
cssInterop(Image, { className: 'style' });
cssInterop(FlashList, { contentContainerClassName: 'contentContainerStyle' });
