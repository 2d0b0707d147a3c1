export const attendance = {
  marks: { present: 'Present', absent: 'Absent', no_show: 'No-show' },
  markLabel: '{{name}}: {{mark}}',
  openHint: 'Mark who showed up',
  notStartedHint: 'Opens when the match starts',
  progress: '{{markedCount}} of {{playerCount}} marked',
  legend: 'Absent means they told you. No-show means they didn’t. Tap a mark again to clear it.',
  markAll: 'Mark all present',
  markRest: 'Mark the rest present',
} as const;
