import type { CSSProperties } from 'react';
import { RADII, usePalette } from '@/styles/theme';

/** The look of a text field, for the browser's own controls. */
export function useBrowserControlStyle(): CSSProperties {
  const { text, surface, outline } = usePalette();
  return {
    boxSizing: 'border-box',
    height: 48,
    padding: '0 14px',
    font: '16px system-ui, sans-serif',
    color: text,
    background: surface,
    border: `1px solid ${outline}`,
    borderRadius: RADII.control,
  };
}
