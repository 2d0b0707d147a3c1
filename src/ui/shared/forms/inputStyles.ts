import { createThemedStyles, radii, sizes, spacing, typography } from '../theme';

/** The box that text inputs, search inputs and select buttons share. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 2 * sizes.input, textAlignVertical: 'top' },
}));
