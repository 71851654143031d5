import {
  createStyles,
  opacities,
  radius,
  sizes,
  spacing,
} from '../../../libs/theme';

/** The filled box that TextField and PickerField share. */
export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: opacities.disabled },
  texts: { flex: 1, paddingVertical: 6 },
  hint: { paddingHorizontal: spacing.xs },
}));
