import createIconSet from '@expo/vector-icons/createIconSet';
import { GLYPH_MAP } from '@/lib/glyphMap';

/** A Material Design icon, for trades and tabs. */
export const Glyph = createIconSet(
  GLYPH_MAP,
  'material-design-icons',
  require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
);
