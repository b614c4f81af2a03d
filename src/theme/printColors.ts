import { colors } from './tokens';

/** The PDF is printed on white, where the dark theme's text colours have too little contrast. */
export const printColors = {
  paper: '#FFFFFF',
  tint: '#F5F0FF',
  border: '#E2DAF0',
  text: colors.surfaceRaised,
  textSubtle: '#665A7A',
  accent: colors.actionDeep,
} as const;
