import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {kindColorsFor, type KindShades} from '#common/theme/kindColors';
import {useTheme} from '#common/theme';

const SIZE = 14;

/** A visit of no kind is grey. */
export function useKindColors(): (color?: string | null) => KindShades {
  const {scheme} = useTheme();
  return useMemo(() => {
    const shades = kindColorsFor(scheme);
    return color => (shades as Record<string, KindShades>)[color ?? ''] ?? shades.grey;
  }, [scheme]);
}

/** Stands beside the kind's name, never in its place. */
export function KindDot({color}: {color: string}): ReactElement {
  const {edge} = useKindColors()(color);
  return <View aria-hidden style={{width: SIZE, height: SIZE, borderRadius: SIZE / 2, backgroundColor: edge}} />;
}
