import {makeStyles} from '#common/theme';

/** The box of a text field or a select. */
export const useBoxStyles = makeStyles(({boxes, colors, size, space, type, density}) => ({
  box: {
    ...boxes.control,
    minHeight: size.control,
    paddingHorizontal: density === 'staff' ? space.m : space.l,
    paddingVertical: space.xs,
    borderColor: colors.outline,
  },
  text: {...type.input, color: colors.text},
  invalid: {borderColor: colors.error.text, borderWidth: 2},
}));
