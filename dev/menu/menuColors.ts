/** The menu renders outside the app's theme, and is always dark so that it looks like a tool. */
export const MENU_COLORS = {
  previewArea: '#e2e7f0',
  bezel: '#0d1630',
  panel: '#141b30',
  control: '#27314d',
  text: '#f0f3f9',
  textSecondary: '#a9b4cc',
  accent: '#4dabf7',
  onAccent: '#0d1630',
  error: '#ff8a82',
};
