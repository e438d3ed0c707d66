// Every colour of the app and of the server's pages. LOOK.md says where each is used.

const light = {
  page: '#FFFDED',
  surface: '#FFFFFF',
  tint: '#EAF7F6',
  chrome: '#10464D',
  chromeRaised: '#1F6A6A',
  onChrome: '#FFFFFF',
  onChromeHint: '#BFDEDC',
  text: '#2D2D2D',
  hint: '#4F6F74',
  outline: '#1F6A6A',
  divider: '#E8E5D8',
  action: '#10464D',
  onAction: '#FFFFFF',
  highlight: '#EB8C85',
  onHighlight: '#0B2A2D',
  danger: '#B33F37',
  onDanger: '#FFFFFF',
  banner: '#FFF2DD',
  onBanner: '#7A4D00',
  scrim: '#04171999',
  sea: '#C5E4E4',
  abroad: '#E6E3D5',
  land: '#FFFDED',
  landWarm: '#FAF2DC',
  landCool: '#F0F5E1',
  border: '#A9B8AC',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#071F22',
  surface: '#0E3136',
  tint: '#16434A',
  chrome: '#0B3D3D',
  text: '#F4F2E4',
  hint: '#A3C4C4',
  outline: '#3D8585',
  divider: '#1B474C',
  action: '#8FD9D2',
  onAction: '#06282B',
  danger: '#FFA69E',
  onDanger: '#3A0B07',
  banner: '#43300B',
  onBanner: '#FFDDA1',
  scrim: '#000000B3',
  sea: '#031316',
  abroad: '#1A2A2C',
  land: '#12383D',
  landWarm: '#193F3F',
  landCool: '#0F3239',
  border: '#3A6E70',
};

export const PALETTES = { light, dark };
