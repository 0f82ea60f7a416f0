import type {KindColor} from '#common/domain/booking/kinds';
import type {Scheme} from './colors';

/** Text and quiet text read on `fill`, and `edge` shows against a card. */
export interface KindShades {
  fill: string;
  edge: string;
}

const SHADES: Record<Scheme, Record<KindColor, KindShades>> = {
  light: {
    blue: {fill: '#DDEBFC', edge: '#2570CC'},
    teal: {fill: '#D3F1F1', edge: '#0B8585'},
    green: {fill: '#DDF2D9', edge: '#3B8A2E'},
    yellow: {fill: '#FBF1C4', edge: '#A38500'},
    orange: {fill: '#FFE5CF', edge: '#D2640A'},
    red: {fill: '#FDE0E0', edge: '#CE3340'},
    purple: {fill: '#EDE2FB', edge: '#8550C9'},
    grey: {fill: '#E6EBEF', edge: '#6B7A88'},
  },
  dark: {
    blue: {fill: '#1A3354', edge: '#74AEF5'},
    teal: {fill: '#123A3B', edge: '#4CC5C5'},
    green: {fill: '#1E3A1B', edge: '#7CC86E'},
    yellow: {fill: '#3D350F', edge: '#E3C845'},
    orange: {fill: '#472B12', edge: '#F5A05A'},
    red: {fill: '#4A2023', edge: '#F58A90'},
    purple: {fill: '#362852', edge: '#BB98F0'},
    grey: {fill: '#29343F', edge: '#94A3B1'},
  },
};

export const kindColorsFor = (scheme: Scheme): Record<KindColor, KindShades> => SHADES[scheme];
