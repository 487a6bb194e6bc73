/** `keys` are lower-case values of `KeyboardEvent.key`. */
export const SHORTCUTS = [
  { action: 'togglePause', keys: [' '], keyLabel: 'Space', description: 'Pause or resume' },
  {
    action: 'increaseIntensity',
    keys: ['arrowup', '+', '='],
    keyLabel: '↑ or +',
    description: 'Harder',
  },
  {
    action: 'decreaseIntensity',
    keys: ['arrowdown', '-'],
    keyLabel: '↓ or −',
    description: 'Easier',
  },
  { action: 'skipSegment', keys: ['arrowright'], keyLabel: '→', description: 'Skip the segment' },
  { action: 'stepBack', keys: ['arrowleft'], keyLabel: '←', description: 'Go back a segment' },
  { action: 'toggleErg', keys: ['e'], keyLabel: 'E', description: 'ERG on or off' },
  { action: 'swapCharts', keys: ['z'], keyLabel: 'Z', description: 'Swap the charts' },
  { action: 'toggleSound', keys: ['m'], keyLabel: 'M', description: 'Countdown sound on or off' },
  { action: 'openOptions', keys: ['?'], keyLabel: '?', description: 'Ride options' },
] as const;

export type ShortcutHandlers = Record<(typeof SHORTCUTS)[number]['action'], () => void>;
