import type { ThemeName } from '@/core/records/deviceSettings';

interface Palette {
  primary: string;
  gradientEnd: string;
  accent: string;
  accentText: string;
  accentTint: string;
  darkAccentText: string;
  darkAccentTint: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  navy: {
    primary: '#1C2A4E',
    gradientEnd: '#27447F',
    accent: '#4DABF7',
    accentText: '#0F63AE',
    accentTint: '#E6F3FE',
    darkAccentText: '#74BFFA',
    darkAccentTint: '#1B3044',
  },
  forest: {
    primary: '#143D30',
    gradientEnd: '#1B5943',
    accent: '#57D6A0',
    accentText: '#106B48',
    accentTint: '#E2F6EC',
    darkAccentText: '#57D6A0',
    darkAccentTint: '#183328',
  },
  violet: {
    primary: '#35215E',
    gradientEnd: '#51348F',
    accent: '#B79CFF',
    accentText: '#6538C4',
    accentTint: '#F0EAFF',
    darkAccentText: '#B79CFF',
    darkAccentTint: '#2E2647',
  },
  rose: {
    primary: '#541A36',
    gradientEnd: '#7D2850',
    accent: '#FF94B8',
    accentText: '#AD2159',
    accentTint: '#FFEAF1',
    darkAccentText: '#FF94B8',
    darkAccentTint: '#3D222D',
  },
  copper: {
    primary: '#4A2A16',
    gradientEnd: '#73401D',
    accent: '#FFB072',
    accentText: '#994710',
    accentTint: '#FFEFE2',
    darkAccentText: '#FFB072',
    darkAccentTint: '#3A291C',
  },
  graphite: {
    primary: '#20242B',
    gradientEnd: '#3B424E',
    accent: '#9FB0C6',
    accentText: '#46546A',
    accentTint: '#EAEEF4',
    darkAccentText: '#9FB0C6',
    darkAccentTint: '#2A2F38',
  },
};
