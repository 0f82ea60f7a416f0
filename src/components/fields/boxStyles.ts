import {makeStyles} from '#common/theme';

/** The box of a text field or a select. */
export const useBoxStyles = makeStyles(({boxes, colors, size, space, type, density, direction}) => ({
  box: {
    ...boxes.control,
    minHeight: size.control,
    paddingHorizontal: density === 'staff' ? space.m : space.l,
    paddingVertical: space.xs,
    borderColor: colors.outline,
  },
  text: {...type.input, color: colors.text, textAlign: direction === 'rtl' ? 'right' : undefined},
  invalid: {borderColor: colors.error.text, borderWidth: 2},
}));
