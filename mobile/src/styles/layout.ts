export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sheet: 24, card: 18, button: 16, input: 14, thumbnail: 12, full: 999 } as const;

export const sizes = { touchTarget: 48, mainAction: 54 } as const;

export const floatingShadow = '0 4px 14px rgba(4, 38, 43, 0.22)';
