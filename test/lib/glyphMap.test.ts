import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { GLYPH_MAP } from '@/lib/glyphMap';

test("each glyph has the code point that the font's style sheet gives its name", () => {
  const styleSheet = readFileSync('node_modules/@mdi/font/css/materialdesignicons.css', 'utf8');
  const rules = styleSheet.matchAll(/\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g);
  const codePoints = [...rules].map(([, name, hexDigits]) => [name, parseInt(hexDigits, 16)]);

  expect(Object.fromEntries(codePoints)).toMatchObject(GLYPH_MAP);
});
