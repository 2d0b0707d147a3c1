import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_GLYPHS } from './iconGlyphs';

it('maps each name to its code point in the installed font', () => {
  const expectedGlyphs = Object.fromEntries(
    Object.keys(ICON_GLYPHS).map(name => [name, allGlyphs[name]]),
  );

  expect(ICON_GLYPHS).toEqual(expectedGlyphs);
});
