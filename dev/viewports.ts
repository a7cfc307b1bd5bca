/** Screen sizes in points. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
};

export type ViewportName = keyof typeof VIEWPORTS;
