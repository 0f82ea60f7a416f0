import {oklch, wcagContrast} from 'culori';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {DEFAULT_BRAND_COLOR} from '#common/domain/practice/brandColor';
import {colorsFor} from './colors';
import {kindColorsFor} from './kindColors';

const anyColor = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);
const extremes = ['#000000', '#FFFFFF', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF0000', '#FF00FF'];

describe.each(['light', 'dark'] as const)('in %s', scheme => {
  test('text keeps a contrast of 4.5 whatever colour the practice chose', () => {
    fc.assert(
      fc.property(anyColor, brandColor => {
        const c = colorsFor(scheme, brandColor);
        const grounds = [c.ground, c.card, c.hover, c.pressed, c.brandTint, c.brandTintPressed];
        const pairs = [
          [c.onBrand, c.brand],
          [c.onBrand, c.brandPressed],
          ...[c.brand, c.text, c.quiet].flatMap(text => grounds.map(ground => [text, ground])),
        ];
        expect(Math.min(...pairs.map(([text, ground]) => wcagContrast(text, ground)))).toBeGreaterThanOrEqual(4.5);
      }),
      {seed: 1, numRuns: 3000, examples: extremes.map(color => [color])},
    );
  });

  test('status colours are readable, and the edge of a field can be seen', () => {
    const c = colorsFor(scheme, DEFAULT_BRAND_COLOR);
    for (const tone of [c.neutral, c.info, c.success, c.warning, c.error]) {
      for (const ground of [tone.tint, c.card, c.ground, c.hover, c.pressed]) {
        expect(wcagContrast(tone.text, ground)).toBeGreaterThanOrEqual(4.5);
      }
      expect(wcagContrast(c.quiet, tone.tint)).toBeGreaterThanOrEqual(4.5);
    }
    expect(wcagContrast(c.onDanger, c.danger)).toBeGreaterThanOrEqual(4.5);
    expect(wcagContrast(c.onCalled, c.called)).toBeGreaterThanOrEqual(4.5);
    expect(wcagContrast(c.outline, c.ground)).toBeGreaterThanOrEqual(3);
    expect(wcagContrast(c.outline, c.card)).toBeGreaterThanOrEqual(3);
  });

  test('a visit of any kind can be read in the calendar, and its colour can be seen', () => {
    const c = colorsFor(scheme, DEFAULT_BRAND_COLOR);
    for (const {fill, edge} of Object.values(kindColorsFor(scheme))) {
      expect(wcagContrast(c.quiet, fill)).toBeGreaterThanOrEqual(4.5);
      expect(wcagContrast(edge, c.card)).toBeGreaterThanOrEqual(3);
    }
  });

  test("the button keeps the practice's hue", () => {
    for (const color of ['#C2185B', '#2E7D32', '#FFD600', '#5E35B1']) {
      expect(Math.abs(oklch(colorsFor(scheme, color).brand).h - oklch(color).h)).toBeLessThan(3);
    }
  });

  test('a colour that is still being typed shows the default', () => {
    expect(colorsFor(scheme, '#0')).toEqual(colorsFor(scheme, DEFAULT_BRAND_COLOR));
  });
});
