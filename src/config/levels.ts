export const LEVEL_OPTIONS = [
  { value: 1, label: 'Beginner', description: 'New to it, with walk breaks' },
  {
    value: 2,
    label: 'Easy',
    description: 'Relaxed outings at a chatting pace',
  },
  {
    value: 3,
    label: 'Steady',
    description: 'Out most weeks, happy for an hour',
  },
  {
    value: 4,
    label: 'Strong',
    description: 'Training with hills, speed and long runs',
  },
  { value: 5, label: 'Expert', description: 'Racing often, fast or very far' },
];

export function getLevelLabel(level: number): string {
  return LEVEL_OPTIONS[level - 1].label;
}
