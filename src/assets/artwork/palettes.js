export const CREAM = '#FFF6EE';
export const GOLD = '#FFD76A';
export const NAVY = '#1E2B4F';

/** Colour variants of each event type's cover. `gradient` is the background, top to bottom. */
export const COVER_PALETTES = {
  speed_dating: [
    {
      gradient: ['#C93A5B', '#F2826B'],
      glow: '#FFD9B8',
      arch: NAVY,
      drinks: ['#E8506E', '#FFC94D'],
    },
    {
      gradient: ['#136B6B', '#5DB8A3'],
      glow: '#DFF4EC',
      arch: '#10343F',
      drinks: ['#FF8A5B', '#E8506E'],
    },
    {
      gradient: ['#EE9440', '#FFD98A'],
      glow: '#FFFFFF',
      arch: '#5A1F45',
      drinks: ['#C93A5B', '#5DB8A3'],
    },
    {
      gradient: ['#5B4BB5', '#E79AC0'],
      glow: '#FFE6F1',
      arch: '#231F5C',
      drinks: ['#FFC94D', '#FF7FA3'],
    },
  ],
  party: [
    {
      gradient: ['#231F5C', '#6B3FA8'],
      beams: [GOLD, '#FF8FB1'],
      ball: '#B9AEF5',
      highlight: '#EFEBFF',
      grid: '#4A338C',
    },
    {
      gradient: ['#5E1445', '#D6456F'],
      beams: [GOLD, '#FFD0DE'],
      ball: '#F7A8C0',
      highlight: '#FFEEF3',
      grid: '#8A2150',
    },
    {
      gradient: ['#0C2745', '#12808A'],
      beams: ['#8FF0DA', '#BFE0F0'],
      ball: '#93D9DB',
      highlight: '#E9FBFA',
      grid: '#15566B',
    },
    {
      gradient: ['#171C33', '#3F4478'],
      beams: [GOLD, '#FFAE6B'],
      ball: '#F0B63F',
      highlight: '#FFEBB0',
      grid: '#8A5A12',
    },
  ],
  run_club: [
    {
      gradient: ['#F59B5B', '#FFE2A0'],
      sun: '#FFF3D1',
      hills: '#5DB8A3',
      track: '#1F7F78',
      shirts: ['#E8506E', '#6B3FA8'],
    },
    {
      gradient: ['#58A9E0', '#D5F0FA'],
      sun: '#FFF8DE',
      hills: '#93CF7E',
      track: '#35865A',
      shirts: ['#F2803B', '#E8506E'],
    },
    {
      gradient: ['#6A55B8', '#FFB5A7'],
      sun: '#FFE8D9',
      hills: '#B278BE',
      track: '#7052A8',
      shirts: ['#1F9C8E', '#E8506E'],
    },
    {
      gradient: ['#EE7C8E', '#FFDDC2'],
      sun: '#FFF6EE',
      hills: '#F0A95B',
      track: '#C0623F',
      shirts: ['#2F7FA6', '#1F9C8E'],
    },
  ],
  other: [
    {
      gradient: ['#1B3A63', '#2F7FA6'],
      wire: '#BFE0F0',
      bubble: '#E8506E',
      heart: CREAM,
    },
    {
      gradient: ['#12403C', '#3A9577'],
      wire: '#C6EBDD',
      bubble: '#FFC94D',
      heart: '#C93A5B',
    },
    {
      gradient: ['#42204F', '#B0507A'],
      wire: '#F3CCE0',
      bubble: '#3FB3A0',
      heart: CREAM,
    },
    {
      gradient: ['#8C2F39', '#E8834F'],
      wire: '#FFE0C7',
      bubble: NAVY,
      heart: GOLD,
    },
  ],
};
