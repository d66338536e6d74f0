export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, list: 16, card: 24, capsule: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, maxColumnWidth: 600 } as const;

export const durationsMs = { short: 160, medium: 240, long: 360 } as const;

export const opacities = { pressed: 0.75, locked: 0.7, disabled: 0.45 } as const;

/** The centred content column, with its gutter. */
export const columnStyle = {
  width: '100%',
  maxWidth: sizes.maxColumnWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.md,
} as const;
