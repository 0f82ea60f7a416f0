import {makeStyles} from '#common/theme';

/** The box of a text field or a select. */
export const useBoxStyles = makeStyles(({colors, size, space, radius, type, density}) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: density === 'staff' ? space.m : space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  text: {...type.input, color: colors.text},
  invalid: {borderColor: colors.error.text, borderWidth: 2},
}));
