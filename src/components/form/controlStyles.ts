import { createStyles } from '@/src/core/theme/theme';
import { FONTS, RADIUS, SIZES, SPACING } from '@/src/core/theme/tokens';

/** The box that every text input and picker shares. */
export const useControlStyles = createStyles((colors) => ({
  box: {
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus instead of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: SPACING.sm },
  /** Makes an invisible system control take the taps of the box that it covers. */
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0 },
}));
